import { getEffectiveOrder, type SortField, type SortOrder } from '@hayloft/contract/sorting';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { EntryRow } from './tables';

export type SortKey = Pick<EntryRow, 'name' | 'modified_at' | 'size_bytes' | 'mime'>;

/** Names are unique within a folder, so each of these column lists is a total order. */
const SORT_COLUMNS: Record<SortField, (keyof SortKey)[]> = {
  name: ['name'],
  modified: ['modified_at', 'name'],
  size: ['size_bytes', 'name'],
  type: ['mime', 'name'],
};

interface ChildQuery {
  parentId: string;
  isFolder: boolean;
  order: SortOrder;
  after: SortKey | undefined;
  limit: number;
}

/** Reads the sub-folders or the files of `parentId` as one index range scan. */
export function listChildren(
  database: Database,
  { parentId, isFolder, order, after, limit }: ChildQuery,
): Promise<EntryRow[]> {
  const { sortField, sortDir } = getEffectiveOrder(order, isFolder);
  const columns = SORT_COLUMNS[sortField];

  let query = database
    .selectFrom('entries')
    .selectAll()
    .where('parent_id', '=', parentId)
    .where('is_folder', '=', isFolder)
    .where('trashed_at', 'is', null)
    .limit(limit);
  for (const column of columns) query = query.orderBy(column, sortDir);
  if (after) {
    const rowKey = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
    const cursorKey = sql`(${sql.join(columns.map((column) => after[column]))})`;
    query = query.where(rowKey, sortDir === 'asc' ? '>' : '<', cursorKey);
  }
  return query.execute();
}
