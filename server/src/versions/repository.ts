import type { Database } from '../database/connection';
import { selectTimeRange, type TimeKey, type TimeRange } from '../paging/timeOrder';
import type { VersionRow } from '../entries/tables';

export function findVersion(database: Database, revision: string): Promise<VersionRow | undefined> {
  return database
    .selectFrom('versions')
    .selectAll()
    .where('revision', '=', revision)
    .executeTakeFirst();
}

export async function supersedeVersion(database: Database, revision: string): Promise<void> {
  await database
    .updateTable('versions')
    .set({ superseded_at: new Date() })
    .where('revision', '=', revision)
    .execute();
}

export function listRetainedVersions(
  database: Database,
  fileId: string,
  range: TimeRange,
): Promise<(VersionRow & TimeKey & { author_name: string })[]> {
  const query = database
    .selectFrom('versions')
    .innerJoin('users', 'users.id', 'versions.created_by')
    .selectAll('versions')
    .select(['revision as id', 'versions.created_at as time', 'display_name as author_name'])
    .where('entry_id', '=', fileId)
    .where('purged_at', 'is', null);
  return selectTimeRange(query, ['versions.created_at', 'revision'], range).execute();
}
