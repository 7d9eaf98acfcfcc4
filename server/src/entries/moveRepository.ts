import { sql } from 'kysely';
import type { Transaction } from '../database/connection';
import { defineSubtree } from './treeRepository';

/** Makes `rootId` the parent of the trashed entries below `entryId`. */
export async function detachTrashedDescendants(
  transaction: Transaction,
  entryId: string,
  rootId: string,
): Promise<void> {
  await sql`
    ${defineSubtree([entryId])}
    update entries set parent_id = ${rootId}
    where trashed_at is not null and parent_id = any(array(select id from subtree where is_folder))
  `.execute(transaction);
}

export async function deleteSubtreeShares(
  transaction: Transaction,
  entryId: string,
): Promise<void> {
  await sql`
    ${defineSubtree([entryId])}
    delete from shares where entry_id in (select id from subtree)
  `.execute(transaction);
}

/** Copies the subtree and its versions under new ids. The copies refer to the same stored files. */
export async function copySubtreeToTrash(
  transaction: Transaction,
  { entryId, rootId, userId }: { entryId: string; rootId: string; userId: string },
): Promise<void> {
  await sql`
    ${defineSubtree([entryId])},
    copies as materialized (
      select id as source_id, gen_random_uuid() as id,
        case when not is_folder then gen_random_uuid() end as revision
      from subtree
    ),
    copied_entries as (
      insert into entries (id, parent_id, name, name_key, search_name, is_folder, mime, size_bytes,
        created_at, modified_at, revision, storage_key, sha256, tree_version,
        trashed_at, trashed_by, trash_root_id)
      select copies.id, coalesce(parent_copy.id, parent_id), name, name_key, search_name, is_folder,
        mime, size_bytes, created_at, modified_at, copies.revision, storage_key, sha256, tree_version,
        case when entries.id = ${entryId} then now() end,
        case when entries.id = ${entryId} then ${userId}::uuid end,
        case when entries.id = ${entryId} then ${rootId}::uuid end
      from copies
      cross join lateral (select * from entries where id = copies.source_id limit 1) entries
      left join copies parent_copy on parent_copy.source_id = entries.parent_id
    )
    insert into versions (revision, entry_id, storage_key, sha256, size_bytes, modified_at,
      created_at, created_by, superseded_at)
    select case when superseded_at is null then copies.revision else gen_random_uuid() end,
      copies.id, storage_key, sha256, size_bytes, modified_at, created_at, created_by, superseded_at
    from copies join versions on versions.entry_id = copies.source_id
    where purged_at is null
  `.execute(transaction);
}
