import type { EntryPage, FileEntry, PageQuery } from '@hayloft/contract/entries';
import { idSchema } from '@hayloft/contract/ids';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { decodeCursor, encodeCursor } from '../database/cursors';
import { getFileEntries } from '../entries/serialization';
import { listSharedEntryKeys, type SharedEntryFilter } from './listingRepository';

const cursorSchema = z.object({
  entry_id: idSchema,
  shared_at: z.coerce.date().min(new Date(0)),
});

export async function listSharedEntries(
  database: Database,
  filter: SharedEntryFilter,
  { cursor, limit }: PageQuery,
): Promise<EntryPage> {
  let after = cursor ? decodeCursor(cursor, cursorSchema) : undefined;
  const entries: FileEntry[] = [];
  // Entries below a trashed folder drop out after the query, so one page can take several.
  do {
    const keyCount = limit - entries.length;
    const keys = await listSharedEntryKeys(database, filter, after, keyCount + 1);
    const entryIds = keys.slice(0, keyCount).map((key) => key.entry_id);
    entries.push(...(await getFileEntries(database, filter.userId, entryIds)));
    after = keys.length > keyCount ? keys[keyCount - 1] : undefined;
  } while (after && entries.length < limit);
  return { entries, nextCursor: after ? encodeCursor(after) : null };
}
