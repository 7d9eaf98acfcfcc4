import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { createUser } from '../auth/userService';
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

  return command;
}

async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
