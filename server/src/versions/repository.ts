import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import type { EntryTables, VersionRow } from '../entries/tables';

export function findVersion(database: Database, revision: string): Promise<VersionRow | undefined> {
  return database
    .selectFrom('versions')
    .selectAll()
    .where('revision', '=', revision)
    .executeTakeFirst();
}

export function insertVersion(
  database: Database,
  version: Insertable<EntryTables['versions']>,
): Promise<VersionRow> {
  return database.insertInto('versions').values(version).returningAll().executeTakeFirstOrThrow();
}

export async function supersedeVersion(database: Database, revision: string): Promise<void> {
  await database
    .updateTable('versions')
    .set({ superseded_at: new Date() })
    .where('revision', '=', revision)
    .execute();
}
