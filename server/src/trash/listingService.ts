import type { PageQuery } from '@hayloft/contract/entries';
import type { TrashPage } from '@hayloft/contract/trash';
import type { Database } from '../database/connection';
import { splitPage } from '../paging/splitPage';
import { decodeTimeCursor, timeKeySchema } from '../paging/timeOrder';
import { filterAccessibleRows, serializeRows } from '../paging/accessibleRows';
import { listOwnedRootIds, listTrashRows } from './repository';

/** Lists what anyone deleted from the roots that the user owns. */
export async function listTrash(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<TrashPage> {
  const rootIds = await listOwnedRootIds(database, userId);
  const range = { after: decodeTimeCursor(cursor), limit: limit + 1 };
  const page = splitPage(await listTrashRows(database, rootIds, range), limit, timeKeySchema);
  const rows = await filterAccessibleRows(database, userId, page.rows, { includeTrashed: true });
  const entries = await serializeRows(database, userId, rows, (row) => ({
    trashedAt: row.time.toISOString(),
    trashedByName: row.entry.trashed_by === userId ? null : row.trashed_by_name,
    parentName: row.visibleAncestors.at(-1)?.name ?? '',
  }));
  return { entries, nextCursor: page.nextCursor };
}
