import { getMimeType } from '@hayloft/contract/fileTypes';
import type { UploadMetadata } from '@hayloft/contract/uploads';
import type { Transaction } from '../database/connection';
import { recordTreeChange } from '../entries/changes';
import { insertEntries, updateEntries, type NewEntry } from '../entries/repository';
import type { EntryRow, VersionRow } from '../entries/tables';
import { lockRoots } from '../entries/treeRepository';
import { assignAvailableNames } from '../entries/treeRules';
import { RequestError } from '../errors';
import type { StoredContent } from '../storage/ContentStore';
import { supersedeVersion } from '../versions/repository';
import { insertVersions } from './repository';
import { checkUploadTargets } from './uploadTargets';

export interface StoredUpload extends StoredContent {
  metadata: UploadMetadata;
}

/**
 * Publishes durably stored content as new files or new versions, all or nothing. Every path that
 * adds content ends here. An upload whose `revision` is already committed is skipped.
 * Returns the entries that it created or changed.
 */
export async function commitUploads(
  transaction: Transaction,
  userId: string,
  uploads: StoredUpload[],
): Promise<EntryRow[]> {
  for (const { metadata, sha256 } of uploads) {
    if (metadata.sha256 && metadata.sha256 !== sha256) {
      throw new RequestError(
        'hash_mismatch',
        `“${metadata.name}” changed or was damaged during the upload`,
      );
    }
  }
  const targets = uploads.map(({ metadata, sha256 }) => ({ ...metadata, sha256 }));
  await lockRoots(
    transaction,
    targets.map((target) => (target.baseRevision ? target.fileId : target.parentId)),
  );
  const committedRevisions = await checkUploadTargets(transaction, userId, targets);
  const newUploads = uploads.filter(({ metadata }) => !committedRevisions.has(metadata.revision));
  if (newUploads.length === 0) return [];

  const writtenEntries = await createFiles(
    transaction,
    userId,
    newUploads.filter(({ metadata }) => !metadata.baseRevision),
  );
  for (const upload of newUploads) {
    const { fileId, baseRevision } = upload.metadata;
    if (!baseRevision) continue;
    await supersedeVersion(transaction, baseRevision);
    const entries = await updateEntries(transaction, [fileId], getContentColumns(upload));
    await recordTreeChange(transaction, { type: 'content_replaced', userId, entries });
    writtenEntries.push(...entries);
  }
  await insertVersions(
    transaction,
    newUploads.map((upload) => ({
      entry_id: upload.metadata.fileId,
      created_by: userId,
      ...getContentColumns(upload),
    })),
  );
  return writtenEntries;
}

async function createFiles(
  transaction: Transaction,
  userId: string,
  uploads: StoredUpload[],
): Promise<EntryRow[]> {
  if (uploads.length === 0) return [];
  const files = uploads.map((upload) => ({
    ...upload.metadata,
    isFolder: false,
    columns: getContentColumns(upload),
  }));
  const rows: NewEntry[] = [];
  for (const parentId of new Set(files.map((file) => file.parentId))) {
    const siblings = files.filter((file) => file.parentId === parentId);
    for (const { fileId, name, columns } of await assignAvailableNames(
      transaction,
      parentId,
      siblings,
    )) {
      rows.push({
        id: fileId,
        parent_id: parentId,
        name,
        is_folder: false,
        mime: getMimeType(name),
        ...columns,
      });
    }
  }
  const entries = await insertEntries(transaction, rows);
  await recordTreeChange(transaction, { type: 'created', userId, entries });
  return entries;
}

function getContentColumns({
  metadata,
  storageKey,
  sha256,
  sizeBytes,
}: StoredUpload): Pick<
  VersionRow,
  'revision' | 'storage_key' | 'sha256' | 'size_bytes' | 'modified_at'
> {
  return {
    revision: metadata.revision,
    storage_key: storageKey,
    sha256,
    size_bytes: sizeBytes,
    modified_at: new Date(metadata.modifiedAt ?? Date.now()),
  };
}
