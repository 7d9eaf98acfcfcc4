import { Command } from 'commander';
import { exitWithError } from '../errors';
import { createDeviceCommand } from './deviceCommand';
import { createExportCommand } from './exportCommand';
import { createImportCommand } from './importCommand';
import { createTeamFolderCommand } from './teamFolderCommand';
import { createUserCommand } from './userCommand';
import { createVerifyCommand } from './verifyCommand';

const program = new Command('admin')
  .description('Administer the Hayloft server at DATABASE_URL and DATA_DIRECTORY')
  .addCommand(createUserCommand())
  .addCommand(createDeviceCommand())
  .addCommand(createTeamFolderCommand())
  .addCommand(createImportCommand())
  .addCommand(createExportCommand())
  .addCommand(createVerifyCommand());

await program.parseAsync().catch(exitWithError);
