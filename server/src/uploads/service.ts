import { GIB, MAX_UPLOAD_BYTES } from '@hayloft/contract/limits';
import type { UploadMetadata, UploadReceipt } from '@hayloft/contract/uploads';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { checkUploadTarget, commitContent, createReceipt } from './commitService';

export interface StagedFile {
  /** A path inside the data directory. The file is moved, not copied. */
  path: string;
  sha256: string;
  sizeBytes: number;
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
  await checkUploadTarget(database, userId, metadata);
  if (sizeBytes > (await contentStore.getDiskSpace()).freeBytes) {
    throw new RequestError(
      'storage_full',
      `The server doesn't have enough free space for “${metadata.name}”`,
    );
  }
}

/** Stores `file` and commits it. The content is durable before the transaction starts. */
export async function commitStagedFile(
  { database, contentStore }: ServerContext,
  userId: string,
  metadata: UploadMetadata,
  file: StagedFile,
): Promise<UploadReceipt> {
  const storageKey = await contentStore.addFile(file.path);
  const content = { storageKey, sha256: file.sha256, sizeBytes: file.sizeBytes };

  const version = await database
    .transaction()
    .execute((transaction) => commitContent(transaction, userId, metadata, content))
    .catch(async (error: unknown) => {
      // After any other error the transaction may have committed, so the content must stay.
      if (error instanceof RequestError) await contentStore.removeFile(storageKey);
      throw error;
    });

  const isRepeatedCommit = version.storage_key !== storageKey;
  if (isRepeatedCommit) await contentStore.removeFile(storageKey);
  return createReceipt(database, version);
}
