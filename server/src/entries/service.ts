import type { CreateFolderRequest, FileEntry } from '@hayloft/contract/entries';
import { getMimeType } from '@hayloft/contract/fileTypes';
import type { Transaction } from '../database/connection';
import { requireFolderRole, requireRole } from './access';
import { recordTreeChange } from './changes';
import { insertFolder, updateEntries } from './repository';
import { getFileEntry } from './serialization';
import { lockRoots } from './treeRepository';
import { requireAvailableNames, requireDepthWithinLimit, requireParentId } from './treeRules';

export async function createFolder(
  transaction: Transaction,
  userId: string,
  request: CreateFolderRequest,
): Promise<FileEntry> {
  await lockRoots(transaction, [request.parentId]);
  const parent = await requireFolderRole(transaction, userId, request.parentId, 'editor');
  requireDepthWithinLimit(parent, 1);
  await requireAvailableNames(transaction, request.parentId, [request]);

  const folder = await insertFolder(transaction, request);
  await recordTreeChange(transaction, { type: 'created', userId, entries: [folder] });
  return getFileEntry(transaction, userId, folder.id);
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
