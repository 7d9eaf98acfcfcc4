import type { CreateFolderRequest, FileEntry } from '@hayloft/contract/entries';
import { getMimeType } from '@hayloft/contract/fileTypes';
import type { Transaction } from '../database/connection';
import { requireFolderRole, requireRole } from './access';
import { recordTreeChange } from './changes';
import { insertFolders, updateEntries } from './repository';
import { getFileEntry } from './serialization';
import { lockRoots } from './treeRepository';
import { requireAvailableNames, requireDepthWithinLimit, requireParentId } from './treeRules';

/** Creates `folders` in `parentId`, all or nothing. */
export async function createFolders(
  transaction: Transaction,
  userId: string,
  parentId: string,
  folders: { id: string; name: string }[],
): Promise<void> {
  await lockRoots(transaction, [parentId]);
  const parent = await requireFolderRole(transaction, userId, parentId, 'editor');
  requireDepthWithinLimit(parent, 1);
  await requireAvailableNames(transaction, parentId, folders);

  const entries = await insertFolders(
    transaction,
    folders.map(({ id, name }) => ({ id, name, parentId })),
  );
  await recordTreeChange(transaction, { type: 'created', userId, entries });
}

export async function createFolder(
  transaction: Transaction,
  userId: string,
  request: CreateFolderRequest,
): Promise<FileEntry> {
  await createFolders(transaction, userId, request.parentId, [request]);
  return getFileEntry(transaction, userId, request.id);
}

export async function renameEntry(
  transaction: Transaction,
  userId: string,
  entryId: string,
  name: string,
): Promise<FileEntry> {
  await lockRoots(transaction, [entryId]);
  const { entry } = await requireRole(transaction, userId, entryId, 'editor');
  await requireAvailableNames(transaction, requireParentId(entry), [{ id: entryId, name }]);

  const mime = entry.is_folder ? entry.mime : getMimeType(name);
  const entries = await updateEntries(transaction, [entryId], { name, mime });
  await recordTreeChange(transaction, { type: 'renamed', userId, entries });
  return getFileEntry(transaction, userId, entryId);
}
