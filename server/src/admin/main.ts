import { Command } from 'commander';
import { exitWithError } from '../errors';
import { createTeamFolderCommand } from './teamFolderCommand';
import { createUserCommand } from './userCommand';

const program = new Command('admin')
  .description('Administer the Hayloft server at DATABASE_URL and DATA_DIRECTORY')
  .addCommand(createUserCommand())
  .addCommand(createTeamFolderCommand());

await program.parseAsync().catch(exitWithError);
