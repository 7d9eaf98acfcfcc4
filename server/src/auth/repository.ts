import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../database/connection';
import type { AuthTables } from './tables';

export type UserRow = Selectable<AuthTables['users']>;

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

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Returns the current row, and blocks updates of it until the transaction ends. */
export function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
}

export function listUsers(database: Database): Promise<UserRow[]> {
  return database.selectFrom('users').selectAll().orderBy('username').execute();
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

export async function updateUser(
  database: Database,
  userId: string,
  values: Updateable<AuthTables['users']>,
): Promise<void> {
  await database.updateTable('users').set(values).where('id', '=', userId).execute();
}
