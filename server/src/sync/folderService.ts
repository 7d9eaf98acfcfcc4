import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@hayloft/contract/entries';
import type { GetOrCreateFolderRequest } from '@hayloft/contract/sync';
import type { Transaction } from '../database/connection';
import { requireFolderRole } from '../entries/access';
import { listChildrenByName } from '../entries/repository';
import { getFileEntry } from '../entries/serialization';
import { createFolder } from '../entries/service';
import { lockRoots } from '../entries/treeRepository';

/** Matches `name` ignoring case. Throws `name_taken` when a file has that name. */
export async function getOrCreateFolder(
  transaction: Transaction,
  userId: string,
  { parentId, name }: GetOrCreateFolderRequest,
): Promise<FileEntry> {
  await lockRoots(transaction, [parentId]);
  await requireFolderRole(transaction, userId, parentId, 'editor');
  const [existingEntry] = await listChildrenByName(transaction, parentId, [name]);
  if (existingEntry?.is_folder) return getFileEntry(transaction, userId, existingEntry.id);
  return createFolder(transaction, userId, { id: randomUUID(), parentId, name });
}
