import { randomUUID } from 'node:crypto';
import type { FileEntry, PageQuery } from '@hayloft/contract/entries';
import type { RestoreVersionRequest, VersionPage } from '@hayloft/contract/fileVersions';
import type { Database, Transaction } from '../database/connection';
import { splitPage } from '../paging/splitPage';
import { decodeTimeCursor, timeKeySchema } from '../paging/timeOrder';
import { requireRole } from '../entries/access';
import { getFileEntry } from '../entries/serialization';
import { lockRoots } from '../entries/treeRepository';
import { requireParentId } from '../entries/treeRules';
import { RequestError } from '../errors';
import { commitUploads } from '../uploads/commitService';
import { findVersion, listRetainedVersions } from './repository';

/** Needs the editor role: an old version can hold what its owner removed before sharing the file. */
export async function listVersions(
  database: Database,
  userId: string,
  fileId: string,
  { cursor, limit }: PageQuery,
): Promise<VersionPage> {
  await requireRole(database, userId, fileId, 'editor');
  const range = { after: decodeTimeCursor(cursor), limit: limit + 1 };
  const { rows, nextCursor } = splitPage(
    await listRetainedVersions(database, fileId, range),
    limit,
    timeKeySchema,
  );
  const versions = rows.map((row) => ({
    revision: row.revision,
    sha256: row.sha256,
    sizeBytes: row.size_bytes,
    createdAt: row.created_at.toISOString(),
    authorName: row.author_name,
    isCurrent: row.superseded_at === null,
  }));
  return { versions, nextCursor };
}

/** Adds a version that refers to the stored file of `revision`, so the history loses nothing. */
export async function restoreVersion(
  transaction: Transaction,
  userId: string,
  fileId: string,
  { revision, baseRevision }: RestoreVersionRequest,
): Promise<FileEntry> {
  await lockRoots(transaction, [fileId]);
  const { entry } = await requireRole(transaction, userId, fileId, 'editor');
  const version = await findVersion(transaction, revision);
  if (version?.entry_id !== fileId || version.purged_at) {
    throw new RequestError('not_found', 'This version no longer exists');
  }

  const metadata = {
    fileId,
    baseRevision,
    revision: randomUUID(),
    parentId: requireParentId(entry),
    name: entry.name,
  };
  const { storage_key: storageKey, size_bytes: sizeBytes, sha256 } = version;
  await commitUploads(transaction, userId, [{ metadata, storageKey, sizeBytes, sha256 }]);
  return getFileEntry(transaction, userId, fileId);
}
