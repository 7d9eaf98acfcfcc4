import { MAX_RECENT_INVITEES, type Person } from '@hayloft/contract/shares';
import { sql } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';

export const PERSON_COLUMNS = [
  'users.id as userId',
  'username',
  'display_name as displayName',
] as const;

/** Lists the enabled accounts by name: all of them, or those in `userIds`. */
export function listPeople(database: Database, userIds?: string[]): Promise<Person[]> {
  let query = database
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where('disabled_at', 'is', null)
    .orderBy(sql`display_name collate natural_order`);
  if (userIds) query = query.where(matchAnyId('id', userIds));
  return query.execute();
}

export function listRecentInviteeRows(
  database: Database,
  userId: string,
): Promise<(Person & { lastSharedAt: Date })[]> {
  return database
    .selectFrom('recent_invitees')
    .innerJoin('users', 'users.id', 'invitee_id')
    .select([...PERSON_COLUMNS, 'last_shared_at as lastSharedAt'])
    .where('user_id', '=', userId)
    .where('disabled_at', 'is', null)
    .orderBy('last_shared_at', 'desc')
    .limit(MAX_RECENT_INVITEES)
    .execute();
}

/** `inviteeIds` must not hold duplicates. */
export async function upsertRecentInvitees(
  database: Database,
  userId: string,
  inviteeIds: string[],
): Promise<void> {
  await database
    .insertInto('recent_invitees')
    // A fixed order keeps two concurrent requests from deadlocking.
    .values(inviteeIds.toSorted().map((inviteeId) => ({ user_id: userId, invitee_id: inviteeId })))
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'invitee_id'])
        .doUpdateSet({ last_shared_at: sql`excluded.last_shared_at` }),
    )
    .execute();
}
