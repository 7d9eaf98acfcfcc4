import { getMimeType } from '@hayloft/contract/fileTypes';
import type { UploadMetadata, UploadReceipt } from '@hayloft/contract/uploads';
import type { Database, Transaction } from '../database/connection';
import { requireFolderRole, requireRole } from '../entries/access';
import { recordTreeChange } from '../entries/changes';
import { insertEntry, updateEntries } from '../entries/repository';
import { getFileEntries } from '../entries/serialization';
import type { VersionRow } from '../entries/tables';
import { lockRoots } from '../entries/treeRepository';
import { findAvailableName } from '../entries/treeRules';
import { RequestError } from '../errors';
import type { StoredContent } from '../storage/ContentStore';
import { findVersion, insertVersion, supersedeVersion } from '../versions/repository';

/**
 * Checks the role and `baseRevision`, both before an upload starts and when it commits.
 * Returns the existing version if `metadata.revision` is already committed.
 */
export async function checkUploadTarget(
  database: Database,
  userId: string,
  metadata: UploadMetadata,
): Promise<VersionRow | undefined> {
  const version = await findVersion(database, metadata.revision);
  if (version) {
    if (version.created_by === userId && version.entry_id === metadata.fileId) return version;
    throw createRevisionTakenError(metadata.revision);
  }

  if (metadata.baseRevision) {
    const { entry } = await requireRole(database, userId, metadata.fileId, 'editor');
    if (entry.revision !== metadata.baseRevision) {
      throw new RequestError(
        'revision_conflict',
        `“${entry.name}” was changed on the server in the meantime`,
      );
    }
  } else {
    await requireFolderRole(database, userId, metadata.parentId, 'editor');
  }
  return undefined;
}

/** Publishes durably stored `content` as a new file or a new version. Repeatable by `revision`. */
export async function commitContent(
  transaction: Transaction,
  userId: string,
  metadata: UploadMetadata,
  content: StoredContent,
): Promise<VersionRow> {
  const { fileId, parentId, baseRevision } = metadata;
  if (metadata.sha256 && metadata.sha256 !== content.sha256) {
    throw new RequestError(
      'hash_mismatch',
      `“${metadata.name}” changed or was damaged during the upload`,
    );
  }
  await lockRoots(transaction, [baseRevision ? fileId : parentId]);
  const committedVersion = await checkUploadTarget(transaction, userId, metadata);
  if (committedVersion) {
    if (committedVersion.sha256 === content.sha256) return committedVersion;
    throw createRevisionTakenError(metadata.revision);
  }

  const contentColumns = {
    revision: metadata.revision,
    storage_key: content.storageKey,
    sha256: content.sha256,
    size_bytes: content.sizeBytes,
    modified_at: new Date(metadata.modifiedAt ?? Date.now()),
  };
  if (baseRevision) {
    await supersedeVersion(transaction, baseRevision);
    const entries = await updateEntries(transaction, [fileId], contentColumns);
    await recordTreeChange(transaction, { type: 'content_replaced', userId, entries });
  } else {
    const name = await findAvailableName(transaction, parentId, {
      name: metadata.name,
      isFolder: false,
    });
    const entry = await insertEntry(transaction, {
      id: fileId,
      parent_id: parentId,
      name,
      is_folder: false,
      mime: getMimeType(name),
      ...contentColumns,
    });
    await recordTreeChange(transaction, { type: 'created', userId, entries: [entry] });
  }
  return insertVersion(transaction, { entry_id: fileId, created_by: userId, ...contentColumns });
}

export async function findCommittedUpload(
  database: Database,
  userId: string,
  revision: string,
): Promise<VersionRow | undefined> {
  const version = await findVersion(database, revision);
  return version?.created_by === userId ? version : undefined;
}

export async function createReceipt(
  database: Database,
  version: VersionRow,
): Promise<UploadReceipt> {
  const [entry = null] = await getFileEntries(database, version.created_by, [version.entry_id]);
  return { revision: version.revision, sha256: version.sha256, entry };
}

function createRevisionTakenError(revision: string): RequestError {
  return new RequestError('id_taken', `revision ${revision} is already in use`);
}
