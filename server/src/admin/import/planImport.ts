import { constants, copyFile, realpath, rm } from 'node:fs/promises';
import { splitIntoChunks } from '@hayloft/contract/arrays';
import { v5 as createNameBasedUuid } from 'uuid';
import type { ServerContext } from '../../context';
import { listAccessible } from '../../entries/access';
import { listVersionsByRevision } from '../../uploads/repository';
import { scanSource, type ImportNotice, type SourceFile, type SourceItem } from './scanSource';

const LOOKUP_BATCH_SIZE = 5000;

export interface ImportRequest {
  sourceDirectory: string;
  userId: string;
  rootId: string;
  /** The path from `rootId` to the destination folder, which need not exist. */
  destinationNames: string[];
  onNotice(notice: ImportNotice): void;
}

export interface PlannedFile extends SourceFile {
  revision: string;
}

export interface ImportPlan {
  directories: SourceItem[];
  /** The files that no earlier run has imported. */
  files: PlannedFile[];
  previouslyImportedCount: number;
  totalBytes: number;
  /** 0 where the file system can share the blocks of the source. */
  requiredBytes: number;
}

/** Changes nothing. A revision follows from path, size and time, so a second run finds it again. */
export async function planImport(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPlan> {
  const sourceDirectory = await realpath(request.sourceDirectory);
  requireSeparateDirectories(sourceDirectory, await realpath(context.config.dataDirectory));
  const tree = scanSource(sourceDirectory, request.onNotice);

  function addRevision(file: SourceFile): PlannedFile {
    const relativePath = file.path.toString('hex', Buffer.byteLength(sourceDirectory));
    const identity = JSON.stringify([
      request.destinationNames,
      relativePath,
      file.sizeBytes,
      file.modifiedAt,
    ]);
    return { ...file, revision: createNameBasedUuid(identity, request.rootId) };
  }

  const files: PlannedFile[] = [];
  for (const batch of splitIntoChunks(tree.files, LOOKUP_BATCH_SIZE))
    files.push(...(await selectNewFiles(context, request, batch.map(addRevision))));

  const totalBytes = files.reduce((byteCount, file) => byteCount + file.sizeBytes, 0);
  const sampleFile = files.find((file) => file.sizeBytes > 0);
  return {
    directories: tree.directories,
    files,
    previouslyImportedCount: tree.files.length - files.length,
    totalBytes,
    requiredBytes: sampleFile && (await canReflink(context, sampleFile)) ? 0 : totalBytes,
  };
}

/** Reports each imported file that was deleted since, because its source is now the only copy. */
async function selectNewFiles(
  { database }: ServerContext,
  { userId, onNotice }: ImportRequest,
  files: PlannedFile[],
): Promise<PlannedFile[]> {
  const revisions = files.map((file) => file.revision);
  const versions = await listVersionsByRevision(database, revisions);
  const entryIdsByRevision = new Map(versions.map((row) => [row.revision, row.entry_id]));
  const accesses = await listAccessible(database, userId, [...entryIdsByRevision.values()]);
  const accessibleIds = new Set(accesses.map(({ entry }) => entry.id));

  for (const { path, revision } of files) {
    const entryId = entryIdsByRevision.get(revision);
    if (!entryId || accessibleIds.has(entryId)) continue;
    const detail = 'imported earlier, but no longer in the drive; another --into imports it again';
    onNotice({ type: 'skipped', path, detail });
  }
  return files.filter((file) => !entryIdsByRevision.has(file.revision));
}

function requireSeparateDirectories(sourceDirectory: string, dataDirectory: string): void {
  const [source, data] = [sourceDirectory, dataDirectory].map((directory) =>
    directory.replace(/\/?$/, '/'),
  ) as [string, string];
  if (source.startsWith(data) || data.startsWith(source)) {
    throw new Error(`Source ${sourceDirectory} must not overlap DATA_DIRECTORY ${dataDirectory}`);
  }
}

async function canReflink({ contentStore }: ServerContext, file: SourceFile): Promise<boolean> {
  const probePath = contentStore.createTemporaryPath();
  const [result] = await Promise.allSettled([
    copyFile(file.path, probePath, constants.COPYFILE_FICLONE_FORCE),
  ]);
  await rm(probePath, { force: true });
  return result.status === 'fulfilled';
}
