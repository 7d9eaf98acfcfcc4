import { randomUUID } from 'node:crypto';
import { constants, copyFile, rm, stat } from 'node:fs/promises';
import { MIB } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { listAccessible } from '../../entries/access';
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

  async function stageFile(file: PlannedFile): Promise<StagedImport[]> {
    const path = context.contentStore.createTemporaryPath();
    try {
      return [await copySourceFile(file, folderIds.get(file.parent), path)];
    } catch (error) {
      await rm(path, { force: true });
      if (isStorageFullError(error)) throw error;
      onNotice({ type: 'failed', path: file.path, detail: (error as Error).message });
      return [];
    }
  }

  async function reportNameClashes(uploads: StagedImport[]): Promise<void> {
    const accesses = await listAccessible(
      context.database,
      userId,
      uploads.map(({ metadata }) => metadata.fileId),
    );
    const namesById = new Map(accesses.map(({ entry }) => [entry.id, entry.name]));
    for (const { metadata, sourcePath } of uploads) {
      const name = namesById.get(metadata.fileId);
      if (name && name !== metadata.name)
        onNotice({ type: 'renamed', path: sourcePath, detail: name });
    }
  }

  let importedCount = 0;
  for (const batch of splitIntoBatches(files)) {
    const uploads = (await Promise.all(batch.map((file) => runLimited(stageFile, file)))).flat();
    await commitStagedUploads(context, userId, uploads);
    await reportNameClashes(uploads);
    importedCount += uploads.length;
    progress.addCompleted(batch.length);
  }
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
  const stats = await stat(file.path);
  if (stats.size !== sizeBytes || getModificationTime(stats).getTime() !== modifiedAt.getTime())
    throw new Error('it changed during the import');

  const metadata = {
    fileId: randomUUID(),
    revision,
    parentId,
    name,
    modifiedAt: modifiedAt.toISOString(),
  };
  return { metadata, path, sizeBytes, sha256: await computeSha256(path), sourcePath: file.path };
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
