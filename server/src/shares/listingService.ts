import type { EntryPage, PageQuery } from '@hayloft/contract/entries';
import type { Database } from '../database/connection';
import { serializeEntries } from '../entries/serialization';
import { listAccessibleRows } from '../paging/accessibleRows';
import { splitPage } from '../paging/splitPage';
import { decodeTimeCursor, timeKeySchema } from '../paging/timeOrder';
import { listSharedEntryKeys, type SharedEntryFilter } from './listingRepository';

export async function listSharedEntries(
  database: Database,
  filter: SharedEntryFilter,
  { cursor, limit }: PageQuery,
): Promise<EntryPage> {
  const accesses = await listAccessibleRows(
    database,
    filter.userId,
    { after: decodeTimeCursor(cursor), limit: limit + 1 },
    (range) => listSharedEntryKeys(database, filter, range),
  );
  const { rows, nextCursor } = splitPage(accesses, limit, timeKeySchema);
  return { entries: await serializeEntries(database, filter.userId, rows), nextCursor };
}
