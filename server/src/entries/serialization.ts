import type { FileEntry } from '@hayloft/contract/entries';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../errors';
import { getHigherRole, listAccessible, type Access } from './access';
import { getAnnotations } from './repository';

type SerializableAccess = Pick<Access, 'entry' | 'role' | 'ownerId' | 'visibleAncestors'>;

export async function serializeEntries(
  database: Database,
  userId: string,
  accesses: SerializableAccess[],
): Promise<FileEntry[]> {
  const annotations = await getAnnotations(
    database,
    userId,
    accesses.map((access) => access.entry.id),
  );
  return accesses.map(({ entry, role, ownerId, visibleAncestors }) => {
    const annotation = annotations.get(entry.id);
    return {
      id: entry.id,
      parentId: visibleAncestors.at(-1)?.id ?? null,
      name: entry.name,
      isFolder: entry.is_folder,
      mime: entry.mime,
      sizeBytes: entry.size_bytes,
      modifiedAt: entry.modified_at.toISOString(),
      ownerId,
      permission: getHigherRole(role, annotation?.sharedRole ?? null),
      labelIds: annotation?.labelIds ?? [],
      isShared: annotation?.isShared ?? false,
      storageKey: entry.storage_key,
      revision: entry.revision,
      sha256: entry.sha256,
      treeVersion: entry.tree_version,
    };
  });
}

/** Omits the entries that the user cannot see. */
export async function getFileEntries(
  database: Database,
  userId: string,
  entryIds: readonly string[],
): Promise<FileEntry[]> {
  return serializeEntries(database, userId, await listAccessible(database, userId, entryIds));
}

export async function getFileEntry(
  database: Database,
  userId: string,
  entryId: string,
): Promise<FileEntry> {
  const [entry] = await getFileEntries(database, userId, [entryId]);
  if (!entry) throw createNotFoundError();
  return entry;
}
