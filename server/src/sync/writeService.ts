import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@hayloft/contract/entries';
import type { EntryLocation } from '@hayloft/contract/sync';
import type { Transaction } from '../database/connection';
import { requireFolderRole, requireRole } from '../entries/access';
import { moveEntries } from '../entries/moveService';
import { listChildrenByName } from '../entries/repository';
import { getFileEntry } from '../entries/serialization';
import { createFolder, renameEntry } from '../entries/service';
import { lockRoots } from '../entries/treeRepository';
import { RequestError } from '../errors';
import { trashEntries } from '../trash/service';

/** Matches `name` ignoring case. Throws `name_taken` when a file has that name. */
export async function getOrCreateFolder(
  transaction: Transaction,
  userId: string,
  { parentId, name }: EntryLocation,
): Promise<FileEntry> {
  await lockRoots(transaction, [parentId]);
  await requireFolderRole(transaction, userId, parentId, 'editor');
  const [existingEntry] = await listChildrenByName(transaction, parentId, [name]);
  if (existingEntry?.is_folder) return getFileEntry(transaction, userId, existingEntry.id);
  return createFolder(transaction, userId, { id: randomUUID(), parentId, name });
}

/** Moves and renames in one transaction. Only the final name has to be available. */
export async function relocateEntry(
  transaction: Transaction,
  userId: string,
  entryId: string,
  { parentId, name }: EntryLocation,
): Promise<FileEntry> {
  await lockRoots(transaction, [entryId, parentId]);
  const { entry } = await requireRole(transaction, userId, entryId, 'editor');

  if (entry.parent_id !== parentId) {
    await moveEntries(transaction, userId, { fileIds: [entryId], destinationId: parentId }, name);
  }
  if (entry.name !== name) return renameEntry(transaction, userId, entryId, name);
  return getFileEntry(transaction, userId, entryId);
}

/** Throws `revision_conflict` after any write that the caller has not seen, so that it survives. */
export async function trashUnchangedEntry(
  transaction: Transaction,
  userId: string,
  entryId: string,
  expectedVersion: string,
): Promise<void> {
  await lockRoots(transaction, [entryId]);
  const { entry } = await requireRole(transaction, userId, entryId, 'editor');
  if ((entry.revision ?? entry.tree_version) !== expectedVersion) {
    throw new RequestError(
      'revision_conflict',
      `“${entry.name}” was changed on the server in the meantime`,
    );
  }
  await trashEntries(transaction, userId, [entryId]);
}
