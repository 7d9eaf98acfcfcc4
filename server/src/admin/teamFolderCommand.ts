import { roleSchema, type Role } from '@hayloft/contract/roles';
import { Argument, Command } from 'commander';
import type { Transaction } from '../database/connection';
import { listMemberships } from '../teamFolders/repository';
import {
  createTeamFolder,
  removeMember,
  renameTeamFolder,
  setMemberRole,
} from '../teamFolders/service';
import { runWithContext } from './runWithContext';

export function createTeamFolderCommand(): Command {
  const command = new Command('team-folder').description('manage team folders and their members');

  command
    .command('add')
    .description('create a team folder')
    .argument('<name>')
    .requiredOption('--owner <username>', 'the first member, who gets the owner role')
    .action((name: string, { owner }: { owner: string }) =>
      commitAndReport(`Created team folder ${name}`, (transaction) =>
        createTeamFolder(transaction, { name, username: owner }),
      ),
    );

  command
    .command('list')
    .description('print the team folder, username and role of each member, separated by tabs')
    .action(() =>
      runWithContext(async ({ database }) => {
        for (const { name, username, role } of await listMemberships(database)) {
          console.log([name, username, role].join('\t'));
        }
      }),
    );

  command
    .command('rename')
    .description('rename a team folder')
    .argument('<name>')
    .argument('<new-name>')
    .action((name: string, newName: string) =>
      commitAndReport(`Renamed team folder ${name} to ${newName}`, (transaction) =>
        renameTeamFolder(transaction, name, newName),
      ),
    );

  command
    .command('set-member')
    .description("add a member, or change a member's role")
    .argument('<name>')
    .argument('<username>')
    .addArgument(new Argument('<role>', 'the role on all its contents').choices(roleSchema.options))
    .action((name: string, username: string, role: Role) =>
      commitAndReport(`Set the role of ${username} in ${name} to ${role}`, (transaction) =>
        setMemberRole(transaction, { name, username }, role),
      ),
    );

  command
    .command('remove-member')
    .description('remove a member; the files that they added stay')
    .argument('<name>')
    .argument('<username>')
    .action((name: string, username: string) =>
      commitAndReport(`Removed ${username} from ${name}`, (transaction) =>
        removeMember(transaction, { name, username }),
      ),
    );

  return command;
}

function commitAndReport(
  successMessage: string,
  applyWrite: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return runWithContext(async ({ database }) => {
    await database.transaction().execute(applyWrite);
    console.log(successMessage);
  });
}
