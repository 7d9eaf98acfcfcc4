import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { AuthTables } from './tables';

export type SessionRow = Selectable<AuthTables['sessions']>;

export async function insertSession(
  database: Database,
  session: Insertable<AuthTables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSession(
  database: Database,
  column: 'id' | 'token_hash',
  value: string,
): Promise<SessionRow | undefined> {
  return database.selectFrom('sessions').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Omits removed devices. */
export function listSessions(database: Database, userId: string): Promise<SessionRow[]> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', userId)
    .where('status', '!=', 'removed')
    .orderBy('last_used_at', 'desc')
    .execute();
}

export async function updateSessionLastUsed(database: Database, sessionId: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ last_used_at: new Date() })
    .where('id', '=', sessionId)
    .execute();
}

export async function markSessionsEnded(
  database: Database,
  userId: string,
  exemptSessionId: string | null,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ status: 'ended' })
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .where('id', 'is distinct from', exemptSessionId)
    .execute();
}

/** Returns false when `userId` has no session `sessionId`. */
export async function markSessionRemoved(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set({ status: 'removed' })
    .where('id', '=', sessionId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
