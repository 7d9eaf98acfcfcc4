import type { Insertable } from 'kysely';
import { buildBulkInsert } from '../database/buildBulkInsert';
import { matchAnyId, type Database } from '../database/connection';
import type { EntryTables, VersionRow } from '../entries/tables';

export function listVersionsByRevision(
  database: Database,
  revisions: string[],
): Promise<VersionRow[]> {
  return database
    .selectFrom('versions')
    .selectAll()
    .where(matchAnyId('revision', revisions))
    .execute();
}

export async function insertVersions(
  database: Database,
  versions: Insertable<EntryTables['versions']>[],
): Promise<void> {
  await buildBulkInsert(database, 'versions', versions).execute();
}
