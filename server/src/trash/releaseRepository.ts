import { sql } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';
import type { VersionRow } from '../entries/tables';
import { defineSubtree } from '../entries/treeRepository';

const BATCH_SIZE = 1000;

/** A purged version is listed in `released_versions` until its stored file is removed or kept. */
interface ReleasedVersion extends Pick<VersionRow, 'revision' | 'storage_key'> {
  /** True when a version that is not purged has the same `storage_key`. */
  is_referenced: boolean;
}

/** A purged entry keeps its `trash_root_id` until `releaseSubtrees` has processed it. */
export async function listUnreleasedIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('entries')
    .select('id')
    .where('purged_at', 'is not', null)
    .where('trash_root_id', 'is not', null)
    .limit(BATCH_SIZE)
    .execute();
  return rows.map((row) => row.id);
}

/** Purges the descendants and all versions of `entryIds`, and deletes what is attached to them. */
export async function releaseSubtrees(database: Database, entryIds: string[]): Promise<void> {
  await sql`
    ${defineSubtree(entryIds)},
    purged_entries as (
      update entries set trash_root_id = null, trashed_at = coalesce(trashed_at, now()),
        purged_at = coalesce(purged_at, now())
      where id in (select id from subtree)
    ),
    deleted_shares as (delete from shares where entry_id in (select id from subtree)),
    deleted_labels as (delete from entry_labels where entry_id in (select id from subtree)),
    deleted_activities as (delete from recent_files where entry_id in (select id from subtree)),
    deleted_comments as (delete from comments where entry_id in (select id from subtree)),
    deleted_notifications as (delete from notifications where entry_id in (select id from subtree)),
    purged_versions as (
      update versions set purged_at = now()
      where entry_id in (select id from subtree) and purged_at is null
      returning revision
    )
    insert into released_versions select revision from purged_versions
  `.execute(database);
}

export function listExpiredVersions(
  database: Database,
  supersededUntil: Date,
): Promise<Pick<VersionRow, 'revision' | 'entry_id'>[]> {
  return database
    .selectFrom('versions')
    .select(['revision', 'entry_id'])
    .where('superseded_at', '<=', supersededUntil)
    .where('purged_at', 'is', null)
    .limit(BATCH_SIZE)
    .execute();
}

export async function releaseVersions(database: Database, revisions: string[]): Promise<void> {
  await sql`
    with purged_versions as (
      update versions set purged_at = now()
      where ${matchAnyId('revision', revisions)} and purged_at is null
      returning revision
    )
    insert into released_versions select revision from purged_versions
  `.execute(database);
}

export async function listReleasedVersions(database: Database): Promise<ReleasedVersion[]> {
  const { rows } = await sql<ReleasedVersion>`
    select revision, storage_key, exists(
      select from versions other
      where other.storage_key = versions.storage_key and other.purged_at is null
    ) as is_referenced
    from released_versions join versions using (revision)
    limit ${BATCH_SIZE}
  `.execute(database);
  return rows;
}

export async function deleteReleasedVersions(
  database: Database,
  revisions: string[],
): Promise<void> {
  await sql`delete from released_versions where ${matchAnyId('revision', revisions)}`.execute(
    database,
  );
}
