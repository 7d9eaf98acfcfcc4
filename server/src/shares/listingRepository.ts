import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface SharedEntryKey {
  entry_id: string;
  shared_at: Date;
}

export interface SharedEntryFilter {
  /** `invitee_id` selects what is shared with the user, and `created_by` what the user shared. */
  userColumn: 'invitee_id' | 'created_by';
  userId: string;
}

/** Lists the most recently shared first. Roots are left out, because their shares are memberships. */
export function listSharedEntryKeys(
  database: Database,
  { userColumn, userId }: SharedEntryFilter,
  after: SharedEntryKey | undefined,
  limit: number,
): Promise<SharedEntryKey[]> {
  const sharedAt = sql<Date>`max(shares.created_at)`;
  let query = database
    .selectFrom('shares')
    .innerJoin('entries', 'entries.id', 'entry_id')
    .select(['entry_id', sharedAt.as('shared_at')])
    .where(`shares.${userColumn}`, '=', userId)
    .where('parent_id', 'is not', null)
    .where('trashed_at', 'is', null)
    .groupBy('entry_id')
    .orderBy('shared_at', 'desc')
    .orderBy('entry_id', 'desc')
    .limit(limit);
  if (after) {
    const cursorKey = sql`(${after.shared_at}, ${after.entry_id})`;
    query = query.having(sql`(${sharedAt}, entry_id)`, '<', cursorKey);
  }
  return query.execute();
}
