import { sql, type Expression, type SqlBool } from 'kysely';

/**
 * True for the rows of `entries` that `listAccessible` returns to the user. It reads each visible
 * folder once per statement. `unnest(array(...))` hides the overestimated size of the recursion
 * from the planner, which would otherwise scan the set for each row instead of hashing it.
 */
export function matchVisibleEntries(userId: string): Expression<SqlBool> {
  const grantedIds = sql`
    with recursive lineage as (
      select id as granted_id, parent_id, trashed_at from entries
      where id = any(array(
        select root_folder_id from users where id = ${userId}
        union all
        select entry_id from shares where invitee_id = ${userId}
      ))
      union all
      select granted_id, parent.parent_id, parent.trashed_at from lineage,
        lateral (select * from entries where id = lineage.parent_id limit 1) parent
    )
    select granted_id from lineage group by granted_id having count(trashed_at) = 0`;

  const visibleParentIds = sql`
    with recursive parents (id) as (
      (${grantedIds})
      union
      select unnest(array(
        select id from entries where parent_id = parents.id and is_folder and trashed_at is null
      )) from parents
    )
    select id from parents`;

  return sql<SqlBool>`(entries.trashed_at is null and (
    entries.parent_id in (select unnest(array(${visibleParentIds})))
    or entries.id in (select unnest(array(${grantedIds})))
  ))`;
}
