import { GIB, MAX_UPLOAD_BYTES } from '@hayloft/contract/limits';
import type { UploadMetadata, UploadReceipt } from '@hayloft/contract/uploads';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getFileEntries } from '../entries/serialization';
import type { EntryRow } from '../entries/tables';
import { RequestError } from '../errors';
import { findVersion } from '../versions/repository';
import { checkUploadTargets } from './uploadTargets';

interface StagedFile {
  /** A path inside the data directory. The file is moved, not copied. */
  path: string;
  sha256: string;
  sizeBytes: number;
}

export interface StagedUpload extends StagedFile {
  metadata: UploadMetadata;
}

/** Refuses an upload that cannot succeed, before its bytes are sent. */
export async function validateUpload(
  { database, contentStore }: ServerContext,
  userId: string,
  metadata: UploadMetadata,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    throw new RequestError('limit_exceeded', `A file can be at most ${MAX_UPLOAD_BYTES / GIB} GiB`);
  }
  await checkUploadTargets(database, userId, [metadata]);
  if (sizeBytes > (await contentStore.getDiskSpace()).freeBytes) {
    throw new RequestError(
      'storage_full',
      `The server doesn't have enough free space for “${metadata.name}”`,
    );
  }
}

/**
 * Stores and commits `uploads`, all or nothing. The content is durable before the transaction.
 * Returns the result of `CommitQueue.commitUploads`.
 */
export async function commitStagedUploads(
  { commitQueue, contentStore }: ServerContext,
  userId: string,
  uploads: StagedUpload[],
): Promise<EntryRow[]> {
  const pendingContent = await contentStore.addFiles(uploads);
  const entries = await commitQueue
    .commitUploads(userId, pendingContent.files)
    .catch(async (error: unknown) => {
      // After any other error the transaction may have committed, so the cleanup job decides.
      if (error instanceof RequestError)
        await contentStore.resolvePendingContent(pendingContent, []);
      throw error;
    });
  const referencedKeys = entries.flatMap((entry) => entry.storage_key ?? []);
  await contentStore.resolvePendingContent(pendingContent, referencedKeys);
  return entries;
}

/** `commitStagedUploads` for one file. */
export async function commitStagedFile(
  context: ServerContext,
  userId: string,
  metadata: UploadMetadata,
  file: StagedFile,
): Promise<UploadReceipt> {
  await commitStagedUploads(context, userId, [{ ...file, metadata }]);
  const [entry = null] = await getFileEntries(context.database, userId, [metadata.fileId]);
  return { revision: metadata.revision, sha256: file.sha256, entry };
}

export async function findCommittedUpload(
  database: Database,
  userId: string,
  revision: string,
): Promise<{ receipt: UploadReceipt; sizeBytes: number } | null> {
  const version = await findVersion(database, revision);
  if (version?.created_by !== userId) return null;
  const [entry = null] = await getFileEntries(database, userId, [version.entry_id]);
  return { receipt: { revision, sha256: version.sha256, entry }, sizeBytes: version.size_bytes };
}
