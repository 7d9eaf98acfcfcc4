import { Command } from 'commander';
import { exitWithError } from '../errors';
import { createDeviceCommand } from './deviceCommand';
import { createTeamFolderCommand } from './teamFolderCommand';
import { createUserCommand } from './userCommand';

const program = new Command('admin')
  .description('Administer the Hayloft server at DATABASE_URL and DATA_DIRECTORY')
  .addCommand(createUserCommand())
  .addCommand(createDeviceCommand())
  .addCommand(createTeamFolderCommand());

await program.parseAsync().catch(exitWithError);
