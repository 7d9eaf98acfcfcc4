import type { PageQuery } from '@hayloft/contract/entries';
import type { Opening, RecentPage } from '@hayloft/contract/recent';
import type { Database } from '../database/connection';
import { splitPage } from '../paging/splitPage';
import { decodeTimeCursor, timeKeySchema } from '../paging/timeOrder';
import { listAccessible } from '../entries/access';
import { listAccessibleRows, serializeRows } from '../paging/accessibleRows';
import { listActivities, saveActivity } from './repository';

export async function listRecentFiles(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<RecentPage> {
  const activities = await listAccessibleRows(
    database,
    userId,
    { after: decodeTimeCursor(cursor), limit: limit + 1 },
    (range) => listActivities(database, userId, range),
  );
  const { rows, nextCursor } = splitPage(activities, limit, timeKeySchema);
  const entries = await serializeRows(database, userId, rows, ({ activity, time }) => ({
    activity,
    occurredAt: time.toISOString(),
  }));
  return { entries, nextCursor };
}

/** Skips inaccessible files, because an opening can be reported long after it happened offline. */
export async function recordOpenings(
  database: Database,
  userId: string,
  openings: Opening[],
): Promise<void> {
  const timesMs = new Map(openings.map(({ fileId, openedAt }) => [fileId, Date.parse(openedAt)]));
  // The sorted ids make concurrent requests lock their rows in the same order.
  const accesses = await listAccessible(database, userId, [...timesMs.keys()].sort());
  const files = accesses
    .filter(({ entry }) => !entry.is_folder)
    // A client clock that is ahead must not keep a file at the top of the list.
    .map(({ entry: { id } }) => ({
      id,
      time: new Date(Math.min(timesMs.get(id) ?? 0, Date.now())),
    }));
  await saveActivity(database, userId, 'opened', files);
}
