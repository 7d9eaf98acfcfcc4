import type { EntryBatch } from '@hayloft/contract/entries';
import type { Transaction } from '../database/connection';
import { listAccessible, requireRole, requireRoleOnAll, type Access } from '../entries/access';
import { recordTreeChange } from '../entries/changes';
import { updateEntries } from '../entries/repository';
import { getFileEntries } from '../entries/serialization';
import type { EntryRow } from '../entries/tables';
import { getSubtreeHeight, listLineage, lockRoots } from '../entries/treeRepository';
import { findAvailableName, requireParentId } from '../entries/treeRules';
import { createNotFoundError } from '../errors';
import { MAX_FOLDER_DEPTH } from '@hayloft/contract/limits';
import { hasRole } from '@hayloft/contract/roles';

/** Marks only the named entries, so the cost does not depend on the size of a folder. */
export async function trashEntries(
  transaction: Transaction,
  userId: string,
  entryIds: string[],
): Promise<void> {
  await lockRoots(transaction, entryIds);
  const accesses = await requireRoleOnAll(transaction, userId, entryIds, 'editor');
  for (const { entry } of accesses) requireParentId(entry);

  for (const rootId of new Set(accesses.map((access) => access.rootId))) {
    const idsInRoot = accesses
      .filter((access) => access.rootId === rootId)
      .map((access) => access.entry.id);
    const entries = await updateEntries(transaction, idsInRoot, {
      trashed_at: new Date(),
      trashed_by: userId,
      trash_root_id: rootId,
    });
    await recordTreeChange(transaction, { type: 'trashed', userId, entries });
  }
}

export async function restoreEntries(
  transaction: Transaction,
  userId: string,
  entryIds: string[],
): Promise<EntryBatch> {
  await lockRoots(transaction, entryIds);
  const accesses = await listAccessible(transaction, userId, entryIds, { includeTrashed: true });
  const restorable = accesses.filter((access) => canRestore(access, userId));
  if (restorable.length < new Set(entryIds).size) throw createNotFoundError();

  // Outermost first, so that an entry returns to a folder that the same request restores.
  restorable.sort((left, right) => left.ancestorIds.length - right.ancestorIds.length);
  const entries: EntryRow[] = [];
  for (const access of restorable) {
    if (access.entry.trashed_at) entries.push(...(await restoreEntry(transaction, userId, access)));
  }
  await recordTreeChange(transaction, { type: 'restored', userId, entries });
  return { entries: await getFileEntries(transaction, userId, entryIds) };
}

/** The trash belongs to the owners. An editor can only undo their own deletion. */
function canRestore({ entry, role }: Access, userId: string): boolean {
  return role === 'owner' || (hasRole(role, 'editor') && entry.trashed_by === userId);
}

async function restoreEntry(
  transaction: Transaction,
  userId: string,
  access: Access,
): Promise<EntryRow[]> {
  const { entry } = access;
  const parentId = await chooseRestoreParentId(transaction, userId, access);
  const name = await findAvailableName(transaction, parentId, {
    name: entry.name,
    isFolder: entry.is_folder,
  });
  return updateEntries(transaction, [entry.id], {
    parent_id: parentId,
    name,
    trashed_at: null,
    trashed_by: null,
    trash_root_id: null,
  });
}

/** Returns the original parent or, if that is deleted or now nested too deeply, the root. */
async function chooseRestoreParentId(
  transaction: Transaction,
  userId: string,
  { entry, rootId }: Access,
): Promise<string> {
  const parentId = requireParentId(entry);
  const ancestors = await listLineage(transaction, userId, [parentId]);
  const parentDepth = ancestors.length - 1;
  const height = entry.is_folder ? await getSubtreeHeight(transaction, [entry.id]) : 0;
  const isParentTrashed = ancestors.some((ancestor) => ancestor.trashed_at !== null);
  if (!isParentTrashed && parentDepth + height <= MAX_FOLDER_DEPTH) return parentId;

  await requireRole(transaction, userId, rootId, 'editor');
  return rootId;
}
