import { constants, copyFile, mkdir, readdir, utimes } from 'node:fs/promises';
import { Command, Option } from 'commander';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import { isStorageFullError } from '../errors';
import { computeSha256, syncPath } from '../storage/files';
import { planExport, type ExportItem } from './export/planExport';
import { ProgressReporter } from './ProgressReporter';
import { resolveRootId, type RootOptions } from './resolveRootId';
import { runWithContext } from './runWithContext';

const COPY_CONCURRENCY = 8;

export function createExportCommand(): Command {
  return new Command('export')
    .description(
      "write the current version of a user's or a team's files as a plain directory tree",
    )
    .argument('<output-directory>', 'must be empty or missing')
    .addOption(
      new Option('--user <username>', "export this user's My Files").conflicts('teamFolder'),
    )
    .option('--team-folder <name>', 'export this team folder')
    .action((outputDirectory: string, options: RootOptions) =>
      runWithContext((context) => runExport(context, outputDirectory, options)),
    );
}

async function runExport(
  { database, contentStore }: ServerContext,
  outputDirectory: string,
  options: RootOptions,
): Promise<void> {
  const rootId = await resolveRootId(database, options);
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0)
    throw new Error(`Output directory ${outputDirectory} is not empty`);

  const items = await planExport(database, rootId, outputDirectory);
  const folders = items.filter((item) => !item.storageKey);
  for (const folder of folders) await mkdir(folder.outputPath);

  const fileCount = items.length - folders.length;
  const progress = new ProgressReporter('Exporting files', fileCount);
  let failureCount = 0;

  async function exportFile({
    storageKey,
    outputPath,
    modifiedAt,
    sha256,
  }: ExportItem): Promise<void> {
    if (!storageKey) return;
    try {
      await copyFile(
        contentStore.getPath(storageKey),
        outputPath,
        constants.COPYFILE_FICLONE | constants.COPYFILE_EXCL,
      );
      await utimes(outputPath, modifiedAt, modifiedAt);
      await syncPath(outputPath);
      if ((await computeSha256(outputPath)) !== sha256)
        throw new Error('its content does not match its hash');
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      failureCount += 1;
      console.log(`failed ${outputPath}: ${(error as Error).message}`);
    }
    progress.addCompleted(1);
  }

  await pMap(items, exportFile, { concurrency: COPY_CONCURRENCY });
  if (failureCount > 0) throw new Error(`${failureCount} of ${fileCount} files failed`);
  console.log(`Exported ${fileCount} files to ${outputDirectory}`);
}
