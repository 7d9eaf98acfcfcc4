import { printableTextSchema } from '@hayloft/contract/auth';
import type { FolderPage, FolderQuery } from '@hayloft/contract/entries';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { decodeCursor } from '../database/cursors';
import { createNotFoundError } from '../errors';
import { splitPage } from '../paging/splitPage';
import { requireFolderRole } from './access';
import { listChildren } from './listingRepository';
import { serializeEntries } from './serialization';
import type { EntryRow } from './tables';

const cursorSchema = z.object({
  is_folder: z.boolean(),
  name: printableTextSchema,
  modified_at: z.coerce.date().min(new Date('1000-01-01')),
  size_bytes: z.int(),
  mime: printableTextSchema,
});

/** Reads one page of `parentId`, folders first. The caller has checked access. */
export async function readFolderPage(
  database: Database,
  parentId: string,
  { cursor, limit, ...order }: FolderQuery,
): Promise<{ rows: EntryRow[]; nextCursor: string | null }> {
  const after = cursor ? decodeCursor(cursor, cursorSchema) : undefined;
  const isPastFolders = after?.is_folder === false;
  // One extra row shows whether another page follows.
  const rowLimit = limit + 1;

  const folders = isPastFolders
    ? []
    : await listChildren(database, { parentId, isFolder: true, order, after, limit: rowLimit });
  const files = await listChildren(database, {
    parentId,
    isFolder: false,
    order,
    after: isPastFolders ? after : undefined,
    limit: rowLimit - folders.length,
  });

  return splitPage([...folders, ...files], limit, cursorSchema);
}

export async function listFolder(
  database: Database,
  userId: string,
  folderId: string,
  query: FolderQuery,
): Promise<FolderPage> {
  // The folder is read before its children, so its treeVersion is never newer than the page.
  const access = await requireFolderRole(database, userId, folderId, 'viewer');
  const { rows, nextCursor } = await readFolderPage(database, folderId, query);

  const visibleAncestors = [...access.visibleAncestors, { id: folderId, name: access.entry.name }];
  const children = rows.map((entry) => ({
    entry,
    role: access.role,
    ownerId: access.ownerId,
    visibleAncestors,
  }));
  const [folder, ...entries] = await serializeEntries(database, userId, [access, ...children]);
  if (!folder) throw createNotFoundError();
  return { folder, ancestors: access.visibleAncestors, entries, nextCursor };
}
