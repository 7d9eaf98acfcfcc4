import type { Role } from '@hayloft/contract/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../database/connection';
import type { EntryRow } from './tables';

export interface LineageRow extends EntryRow {
  /** The role that a share on this very entry grants to the user. */
  shared_role: Role | null;
}

/**
 * The CTE `lineage`: the ids of `entryIds` and of all their ancestors. The lateral subquery with
 * `limit` forces one primary key lookup per step, whatever the table statistics say.
 */
function defineLineage(entryIds: readonly string[]): RawBuilder<unknown> {
  return sql`
    with recursive lineage as (
      select id, parent_id from entries where id = any(${[...new Set(entryIds)]}::uuid[])
      union
      select parent.* from lineage,
        lateral (select id, parent_id from entries where id = lineage.parent_id limit 1) parent
    )`;
}

/** The CTE `subtree`: the ids of `entryIds` and of their descendants outside the trash. */
export function defineSubtree(entryIds: readonly string[]): RawBuilder<unknown> {
  return sql`
    with recursive subtree as (
      select id, is_folder from entries where id = any(${entryIds}::uuid[])
      union
      select child.id, child.is_folder from subtree
      join entries child on child.parent_id = subtree.id and child.trashed_at is null
      where subtree.is_folder
    )`;
}

export async function listLineage(
  database: Database,
  userId: string,
  entryIds: readonly string[],
): Promise<LineageRow[]> {
  const { rows } = await sql<LineageRow>`
    ${defineLineage(entryIds)}
    select entries.*,
      (select role from shares where entry_id = entries.id and invitee_id = ${userId}) as shared_role
    from entries where id = any(array(select id from lineage))
  `.execute(database);
  return rows;
}

/**
 * Serializes writes to the trees that hold `entryIds` until the transaction ends. Every write
 * calls this before it checks roles, names or cycles.
 */
export async function lockRoots(
  transaction: Transaction,
  entryIds: readonly string[],
): Promise<void> {
  const lockedIds = new Set<string>();
  // A move can commit while the query waits for a lock, so repeat until no new root appears.
  for (;;) {
    const { rows } = await sql<{ id: string }>`
      ${defineLineage(entryIds)}
      select id from entries
      where id = any(array(select id from lineage where parent_id is null))
      order by id for no key update
    `.execute(transaction);
    if (rows.every((root) => lockedIds.has(root.id))) return;
    for (const root of rows) lockedIds.add(root.id);
  }
}

/** Gives `folderIds` and all their ancestors a new `tree_version`. */
export async function updateTreeVersions(
  transaction: Transaction,
  folderIds: readonly string[],
): Promise<void> {
  await sql`
    ${defineLineage(folderIds)}
    update entries set tree_version = gen_random_uuid()
    where id = any(array(select id from lineage))
  `.execute(transaction);
}

/** Returns the number of folder levels in the tallest of the subtrees at `entryIds`. */
export async function getSubtreeHeight(
  database: Database,
  entryIds: readonly string[],
): Promise<number> {
  const { rows } = await sql<{ height: number | null }>`
    with recursive levels as (
      select id, 1 as level from entries where id = any(${entryIds}::uuid[]) and is_folder
      union all
      select child.id, level + 1 from levels
      join entries child on child.parent_id = levels.id and child.is_folder and child.trashed_at is null
    )
    select max(level) as height from levels
  `.execute(database);
  return rows[0]?.height ?? 0;
}
