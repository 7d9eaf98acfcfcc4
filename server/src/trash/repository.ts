import { sql, type SelectQueryBuilder } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { selectTimeRange, type TimeKey, type TimeRange } from '../paging/timeOrder';

function selectTrashedEntries(database: Database): SelectQueryBuilder<Tables, 'entries', object> {
  return database
    .selectFrom('entries')
    .where('trashed_at', 'is not', null)
    .where('purged_at', 'is', null);
}

/** Returns the user's own root, and the team folders in which the user has the owner role. */
export async function listOwnedRootIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select root_folder_id as id from users where id = ${userId}
    union all
    select entry_id from shares join entries on entries.id = entry_id
    where invitee_id = ${userId} and role = 'owner' and parent_id is null
  `.execute(database);
  return rows.map((row) => row.id);
}

export function listTrashRows(
  database: Database,
  rootIds: string[],
  range: TimeRange,
): Promise<(TimeKey & { trashed_by_name: string })[]> {
  const query = selectTrashedEntries(database)
    .innerJoin('users', 'users.id', 'trashed_by')
    .select(['entries.id', 'trashed_at as time', 'display_name as trashed_by_name'])
    .where('trash_root_id', 'in', rootIds)
    .$narrowType<{ time: Date }>();
  return selectTimeRange(query, ['trashed_at', 'entries.id'], range).execute();
}

export async function listTrashedIds(
  database: Database,
  rootIds: string[],
  trashedUntil: Date,
): Promise<string[]> {
  const rows = await selectTrashedEntries(database)
    .select('id')
    .where(matchAnyId('trash_root_id', rootIds))
    .where('trashed_at', '<=', trashedUntil)
    .execute();
  return rows.map((row) => row.id);
}

export async function listRootIdsWithTrash(
  database: Database,
  trashedUntil: Date,
): Promise<string[]> {
  const rows = await selectTrashedEntries(database)
    .select('trash_root_id')
    .distinct()
    .where('trashed_at', '<=', trashedUntil)
    .execute();
  return rows.flatMap((row) => row.trash_root_id ?? []);
}

/**
 * Marks only `entryIds`, which hides their descendants too. A descendant that was deleted
 * separately has its own row in the trash, so it moves to the root and stays restorable.
 */
export async function markEntriesPurged(database: Database, entryIds: string[]): Promise<void> {
  await database
    .updateTable('entries')
    .set({ purged_at: new Date() })
    .where(matchAnyId('id', entryIds))
    .execute();
  await sql`
    with recursive folders as (
      select id from entries where ${matchAnyId('id', entryIds)} and is_folder
      union all
      select child.id from folders
      join entries child on child.parent_id = folders.id and child.is_folder and child.trashed_at is null
    )
    update entries set parent_id = trash_root_id
    where trashed_at is not null and purged_at is null and parent_id in (select id from folders)
  `.execute(database);
}
