import { hash, randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { constants, copyFile, mkdir, rm } from 'node:fs/promises';
import { MIB } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { isStorageFullError } from '../../errors';
import { computeSha256 } from '../../storage/files';
import { commitStagedUploads, type StagedUpload } from '../../uploads/service';
import { ProgressReporter } from '../ProgressReporter';
import type { FolderIds } from './importFolders';
import type { ImportRequest, PlannedFile } from './planImport';
import { getModificationTime } from './scanSource';

const MAX_BATCH_FILES = 250;
/** Bounds the work that an interruption loses. */
const MAX_BATCH_BYTES = 512 * MIB;
const COPY_CONCURRENCY = 8;
/** One batch is copied while a second is flushed and a third is committed. */
const BATCH_CONCURRENCY = 3;
/** Up to this size, a blocking read takes less time than its round trips to the thread pool. */
const MAX_BLOCKING_READ_BYTES = MIB / 4;

interface StagedImport extends StagedUpload {
  sourcePath: Buffer;
}

/** Returns the number of imported files. A file that cannot be read does not stop the others. */
export async function importFiles(
  context: ServerContext,
  { userId, onNotice }: ImportRequest,
  files: PlannedFile[],
  folderIds: FolderIds,
): Promise<number> {
  const progress = new ProgressReporter('Importing files', files.length);
  const runLimited = pLimit(COPY_CONCURRENCY);
  let importedCount = 0;

  async function stageFile(file: PlannedFile, stagingDirectory: string): Promise<StagedImport[]> {
    const path = `${stagingDirectory}/${file.revision}`;
    try {
      return [await copySourceFile(file, folderIds.get(file.parent), path)];
    } catch (error) {
      await rm(path, { force: true });
      if (isStorageFullError(error)) throw error;
      onNotice({ type: 'failed', path: file.path, detail: (error as Error).message });
      return [];
    }
  }

  async function commitFiles(uploads: StagedImport[]): Promise<void> {
    const entries = await commitStagedUploads(context, userId, uploads);
    const namesById = new Map(entries.map((entry) => [entry.id, entry.name]));
    for (const { metadata, sourcePath } of uploads) {
      const name = namesById.get(metadata.fileId);
      if (name && name !== metadata.name)
        onNotice({ type: 'renamed', path: sourcePath, detail: name });
    }
    importedCount += uploads.length;
  }

  async function importBatch(batch: PlannedFile[]): Promise<void> {
    const stagingDirectory = context.contentStore.createTemporaryPath();
    await mkdir(stagingDirectory);
    const copies = batch.map((file) => runLimited(stageFile, file, stagingDirectory));
    try {
      await commitFiles((await Promise.all(copies)).flat());
      progress.addCompleted(batch.length);
    } finally {
      await Promise.allSettled(copies);
      await rm(stagingDirectory, { recursive: true, force: true });
    }
  }

  // The workers share one generator. A failure closes it, so the others start no further batch.
  const batches = splitIntoBatches(files);
  const workers = Array.from({ length: BATCH_CONCURRENCY }, async () => {
    for (const batch of batches) await importBatch(batch);
  });
  await Promise.all(workers).finally(() => Promise.allSettled(workers));
  return importedCount;
}

async function copySourceFile(
  file: PlannedFile,
  parentId: string | undefined,
  path: string,
): Promise<StagedImport> {
  if (!parentId) throw new Error('its folder could not be created');
  const { name, revision, sizeBytes, modifiedAt } = file;
  await copyFile(file.path, path, constants.COPYFILE_FICLONE);
  const stats = statSync(file.path);
  if (stats.size !== sizeBytes || getModificationTime(stats).getTime() !== modifiedAt.getTime())
    throw new Error('it changed during the import');

  const metadata = {
    fileId: randomUUID(),
    revision,
    parentId,
    name,
    modifiedAt: modifiedAt.toISOString(),
  };
  const sha256 =
    sizeBytes <= MAX_BLOCKING_READ_BYTES
      ? hash('sha256', readFileSync(path))
      : await computeSha256(path);
  return { metadata, path, sizeBytes, sha256, sourcePath: file.path };
}

function* splitIntoBatches(files: PlannedFile[]): Generator<PlannedFile[]> {
  let batch: PlannedFile[] = [];
  let batchBytes = 0;
  for (const file of files) {
    batch.push(file);
    batchBytes += file.sizeBytes;
    if (batch.length < MAX_BATCH_FILES && batchBytes < MAX_BATCH_BYTES) continue;
    yield batch;
    batch = [];
    batchBytes = 0;
  }
  if (batch.length > 0) yield batch;
}
