import { Command } from 'commander';

export function createTeamFolderCommand(): Command {
  return new Command('team-folder');
}
