import { constants, copyFile, mkdir, readdir, utimes } from 'node:fs/promises';
import { splitIntoChunks } from '@hayloft/contract/arrays';
import { Command, Option } from 'commander';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { isStorageFullError } from '../errors';
import type { ContentStore } from '../storage/ContentStore';
import { computeSha256, syncPath } from '../storage/files';
import { planExport, type ExportItem } from './export/planExport';
import { ProgressReporter } from './ProgressReporter';
import { resolveRootId, type RootOptions } from './resolveRootId';
import { runWithContext } from './runWithContext';

const COPY_CONCURRENCY = 8;
/** Bounds the number of pending promises. */
const BATCH_SIZE = 1000;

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
  const files = items.filter((item) => item.storageKey);
  const progress = new ProgressReporter('Exporting files', files.length);
  const runLimited = pLimit(COPY_CONCURRENCY);
  let failureCount = 0;

  /** An item that fails does not stop the others, unless the disk is full. */
  async function exportItem(item: ExportItem): Promise<void> {
    try {
      await writeItem(contentStore, item);
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      failureCount += 1;
      console.log(`failed ${item.outputPath}: ${(error as Error).message}`);
    }
  }

  for (const folder of items.filter((item) => !item.storageKey)) await exportItem(folder);
  for (const batch of splitIntoChunks(files, BATCH_SIZE)) {
    await Promise.all(
      batch.map((file) => runLimited(exportItem, file).then(() => progress.addCompleted(1))),
    );
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${items.length} items failed`);
  console.log(`Exported ${files.length} files to ${outputDirectory}`);
}

async function writeItem(
  contentStore: ContentStore,
  { storageKey, outputPath, modifiedAt, sha256 }: ExportItem,
): Promise<void> {
  if (!storageKey) return mkdir(outputPath);
  const copyMode = constants.COPYFILE_FICLONE | constants.COPYFILE_EXCL;
  await copyFile(contentStore.getPath(storageKey), outputPath, copyMode);
  await utimes(outputPath, modifiedAt, modifiedAt);
  await syncPath(outputPath);
  if ((await computeSha256(outputPath)) !== sha256)
    throw new Error('its content does not match its hash');
}
