import type { Database } from '../database/connection';
import type { CandidateRange } from '../paging/accessibleRows';
import { selectTimeRange, type TimeKey } from '../paging/timeOrder';

export interface SharedEntryFilter {
  /** `invitee_id` selects what is shared with the user, and `created_by` what the user shared. */
  userColumn: 'invitee_id' | 'created_by';
  userId: string;
}

/** Lists the most recently shared first. Roots are left out, because their shares are memberships. */
export function listSharedEntryKeys(
  database: Database,
  { userColumn, userId }: SharedEntryFilter,
  range: CandidateRange,
): Promise<TimeKey[]> {
  const shareTimes = database
    .selectFrom('shares')
    .select(({ fn }) => ['entry_id', fn.max('created_at').as('time')])
    .where(userColumn, '=', userId)
    .groupBy('entry_id');
  const query = database
    .selectFrom(shareTimes.as('share_times'))
    .innerJoin('entries', 'id', 'entry_id')
    .select(['id', 'time'])
    .where('parent_id', 'is not', null)
    .where(range.filter);
  return selectTimeRange(query, ['time', 'id'], range).execute();
}
