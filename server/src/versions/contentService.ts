import type { Database } from '../database/connection';
import { requireRole } from '../entries/access';
import { createNotFoundError, RequestError } from '../errors';
import { findVersion } from './repository';

export interface FileContent {
  name: string;
  mime: string;
  revision: string;
  storageKey: string;
  sizeBytes: number;
}

/**
 * Checks that the user may read `fileId`, and locates `revision` or else the current version.
 * With `includeOwnTrash`, an owner may also read a file that is in the trash.
 */
export async function getFileContent(
  database: Database,
  userId: string,
  fileId: string,
  revision?: string,
  { includeOwnTrash = false }: { includeOwnTrash?: boolean } = {},
): Promise<FileContent> {
  const { entry, role, isTrashed } = await requireRole(database, userId, fileId, 'viewer', {
    includeTrashed: includeOwnTrash,
  });
  if (isTrashed && role !== 'owner') throw createNotFoundError();
  if (!entry.revision)
    throw new RequestError('invalid_request', `“${entry.name}” is a folder, not a file`);

  const version = await findVersion(database, revision ?? entry.revision);
  if (version?.entry_id !== fileId || version.purged_at) throw createNotFoundError();
  return {
    name: entry.name,
    mime: entry.mime,
    revision: version.revision,
    storageKey: version.storage_key,
    sizeBytes: version.size_bytes,
  };
}
