import { sql, type RawBuilder } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';
import type { EntryRow } from '../entries/tables';

/** The CTE `paths`: each of `entryIds` as `origin_id`, paired with itself and every ancestor. */
function definePaths(entryIds: readonly string[]): RawBuilder<unknown> {
  return sql`
    with recursive paths as (
      select id as origin_id, 0 as distance, id, parent_id, owner_id
      from entries where ${matchAnyId('id', entryIds)}
      union all
      select origin_id, distance + 1, parent.* from paths,
        lateral (select id, parent_id, owner_id from entries where id = paths.parent_id limit 1) parent
    )`;
}

/** Returns the rows from the root down to `entryId`. */
export async function listPathRows(database: Database, entryId: string): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    ${definePaths([entryId])}
    select entry.* from paths, lateral (select * from entries where id = paths.id limit 1) entry
    order by distance desc
  `.execute(database);
  return rows;
}

/** Returns each user who has a role on any of `entryIds`, with the ids that the role covers. */
export async function listAudience(
  database: Database,
  entryIds: readonly string[],
): Promise<{ userId: string; entryIds: string[] }[]> {
  const { rows } = await sql<{ userId: string; entryIds: string[] }>`
    ${definePaths(entryIds)}
    select user_id as "userId", array_agg(distinct origin_id) as "entryIds"
    from paths, lateral (
      select owner_id as user_id
      union all
      select invitee_id from shares where entry_id = paths.id
    ) role_holders
    where user_id is not null
    group by user_id
  `.execute(database);
  return rows;
}
