import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { listUsers } from '../auth/repository';
import {
  createUser,
  disableUser,
  enableUser,
  requireUserByUsername,
  setPassword,
} from '../auth/userService';
import { runWithContext } from './runWithContext';

export function createUserCommand(): Command {
  const command = new Command('user').description('manage accounts');

  command
    .command('add')
    .description('create an account')
    .argument('<username>')
    .option('--display-name <name>', 'the name that other users see (default: the username)')
    .requiredOption('--password-stdin', 'read the password from standard input')
    .action((username: string, { displayName = username }: { displayName?: string }) =>
      runWithContext(async ({ database }) => {
        const user = await createUser(database, {
          username,
          displayName,
          password: await readPassword(),
        });
        console.log(`Created user ${user.username}`);
      }),
    );

  command
    .command('list')
    .description('print the username, status and display name of each account, separated by tabs')
    .action(() =>
      runWithContext(async ({ database }) => {
        for (const user of await listUsers(database)) {
          console.log(
            [user.username, user.disabled_at ? 'disabled' : 'active', user.display_name].join('\t'),
          );
        }
      }),
    );

  command
    .command('reset-password')
    .description('set a new password, and sign out every device')
    .argument('<username>')
    .requiredOption('--password-stdin', 'read the password from standard input')
    .action((username: string) =>
      runWithContext(async ({ database }) => {
        const user = await requireUserByUsername(database, username);
        await setPassword(database, user.id, await readPassword());
        console.log(`Reset the password of ${user.username}`);
      }),
    );

  command
    .command('disable')
    .description('block sign-in, and sign out every device; the files stay')
    .argument('<username>')
    .action((username: string) =>
      runWithContext(async ({ database }) => {
        await disableUser(database, username);
        console.log(`Disabled user ${username}`);
      }),
    );

  command
    .command('enable')
    .description('allow a disabled account to sign in again')
    .argument('<username>')
    .action((username: string) =>
      runWithContext(async ({ database }) => {
        await enableUser(database, username);
        console.log(`Enabled user ${username}`);
      }),
    );

  return command;
}

async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
