import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { AuthTables } from './tables';

export type UserRow = Selectable<AuthTables['users']>;
export type SessionRow = Selectable<AuthTables['sessions']>;

export async function getServerId(database: Database): Promise<string> {
  const { id } = await database
    .selectFrom('server_identity')
    .select('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findUserByUsername(
  database: Database,
  username: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('username', '=', username)
    .executeTakeFirst();
}

/** Returns undefined when `user.username` is taken. */
export function insertUser(
  database: Database,
  user: Insertable<AuthTables['users']>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function insertSession(
  database: Database,
  session: Insertable<AuthTables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSessionByTokenHash(
  database: Database,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
}

export function findSessionById(
  database: Database,
  sessionId: string,
): Promise<SessionRow | undefined> {
  return database.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst();
}

export async function updateSessionLastUsed(database: Database, sessionId: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ last_used_at: new Date() })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
