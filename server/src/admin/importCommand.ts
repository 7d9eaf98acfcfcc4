import { getNameError } from '@hayloft/contract/names';
import { formatSize } from '@hayloft/contract/sizes';
import { Command } from 'commander';
import { requireUserByUsername } from '../auth/userService';
import type { ServerContext } from '../context';
import { requireFolderRole } from '../entries/access';
import { importFiles } from './import/importFiles';
import { importFolders } from './import/importFolders';
import { planImport, type ImportRequest } from './import/planImport';
import { resolveRootId } from './resolveRootId';
import { runWithContext } from './runWithContext';

interface ImportOptions {
  user: string;
  teamFolder?: string;
  into?: string;
  dryRun?: boolean;
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('copy a directory tree into the drive; run it again to resume')
    .argument('<source-directory>', 'is only read')
    .requiredOption('--user <username>', 'the account that receives the files')
    .option('--team-folder <name>', 'import into this team folder, of which the user is an editor')
    .option('--into <path>', 'the destination folder, such as Photos/2020 (default: the top level)')
    .option('--dry-run', 'report what would be imported, and change nothing')
    .action((sourceDirectory: string, options: ImportOptions) =>
      runWithContext((context) => runImport(context, sourceDirectory, options)),
    );
}

async function runImport(
  context: ServerContext,
  sourceDirectory: string,
  options: ImportOptions,
): Promise<void> {
  const { database, contentStore } = context;
  const { id: userId } = await requireUserByUsername(database, options.user);
  const rootId = await resolveRootId(database, options);
  await requireFolderRole(database, userId, rootId, 'editor').catch(() => {
    throw new Error(`User ${options.user} is not an editor of team folder ${options.teamFolder}`);
  });

  let failureCount = 0;
  const request: ImportRequest = {
    sourceDirectory,
    userId,
    rootId,
    destinationNames: parseFolderPath(options.into ?? ''),
    onNotice({ type, path, detail }) {
      if (type === 'failed') failureCount += 1;
      // JSON escapes the control characters that a name on disk can hold.
      console.log(`${type} ${JSON.stringify(path.toString())}: ${detail}`);
    },
  };

  const plan = await planImport(context, request);
  console.log(
    `${plan.files.length} files to import (${formatSize(plan.totalBytes)}), ${plan.previouslyImportedCount} imported earlier`,
  );
  const { freeBytes } = await contentStore.getDiskSpace();
  if (plan.requiredBytes > freeBytes) {
    throw new Error(
      `The import needs ${formatSize(plan.requiredBytes)}, and DATA_DIRECTORY has ${formatSize(freeBytes)} free`,
    );
  }

  if (!options.dryRun) {
    const folderIds = await importFolders(database, request, plan.directories);
    console.log(`Imported ${await importFiles(context, request, plan.files, folderIds)} files`);
  }
  if (failureCount > 0)
    throw new Error(`${failureCount} items failed. Fix the causes, and run the import again.`);
}

function parseFolderPath(folderPath: string): string[] {
  const names = folderPath.normalize('NFC').split('/').filter(Boolean);
  const nameError = names.map(getNameError).find(Boolean);
  if (nameError) throw new Error(`--into ${folderPath}: ${nameError}`);
  return names;
}
