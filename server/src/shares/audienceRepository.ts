import { sql } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';

interface AudienceMember {
  userId: string;
  entryIds: string[];
}

/** Returns each user who has a role on any of `entryIds`, with those of the ids that it covers. */
export async function listAudience(
  database: Database,
  entryIds: readonly string[],
): Promise<AudienceMember[]> {
  const { rows } = await sql<AudienceMember>`
    with recursive paths as (
      select id as origin_id, id, parent_id, owner_id
      from entries where ${matchAnyId('id', entryIds)}
      union all
      select origin_id, parent.* from paths,
        lateral (select id, parent_id, owner_id from entries where id = paths.parent_id limit 1) parent
    )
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
