import type { Activity } from '@hayloft/contract/recent';
import type { Database } from '../database/connection';
import { selectTimeRange, type TimeKey } from '../paging/timeOrder';
import type { CandidateRange } from '../paging/accessibleRows';

/** Keeps the later activity for each file. The ids in `files` must be distinct. */
export async function saveActivity(
  database: Database,
  userId: string,
  activity: Activity['activity'],
  files: TimeKey[],
): Promise<void> {
  if (files.length === 0) return;
  await database
    .insertInto('recent_files')
    .values(
      files.map(({ id, time }) => ({ user_id: userId, entry_id: id, activity, occurred_at: time })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'entry_id'])
        .doUpdateSet(({ ref }) => ({ activity, occurred_at: ref('excluded.occurred_at') }))
        .whereRef('recent_files.occurred_at', '<=', 'excluded.occurred_at'),
    )
    .execute();
}

export function listActivities(
  database: Database,
  userId: string,
  range: CandidateRange,
): Promise<(TimeKey & Pick<Activity, 'activity'>)[]> {
  const query = database
    .selectFrom('recent_files')
    .innerJoin('entries', 'entries.id', 'entry_id')
    .select(['entry_id as id', 'occurred_at as time', 'activity'])
    .where('user_id', '=', userId)
    .where(range.filter);
  return selectTimeRange(query, ['occurred_at', 'entry_id'], range).execute();
}
