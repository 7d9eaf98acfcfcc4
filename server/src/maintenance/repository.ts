import { sql } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';

export interface StoredVersion {
  revision: string;
  entryId: string;
  storageKey: string;
  sha256: string;
  supersededAt: Date | null;
}

/** Returns those of `storageKeys` to which an unpurged version refers. */
export async function listKnownStorageKeys(
  database: Database,
  storageKeys: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('versions')
    .select('storage_key')
    .distinct()
    .where(matchAnyId('storage_key', storageKeys))
    .where('purged_at', 'is', null)
    .execute();
  return rows.map((row) => row.storage_key);
}

export async function countStoredVersions(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectFrom('versions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('purged_at', 'is', null)
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Returns one page of the unpurged versions, in the order of `revision`. */
export function listStoredVersions(
  database: Database,
  afterRevision: string | undefined,
): Promise<StoredVersion[]> {
  const query = database
    .selectFrom('versions')
    .select([
      'revision',
      'entry_id as entryId',
      'storage_key as storageKey',
      'sha256',
      'superseded_at as supersededAt',
    ])
    .where('purged_at', 'is', null)
    .orderBy('revision')
    .limit(500);
  return (afterRevision ? query.where('revision', '>', afterRevision) : query).execute();
}

/** Returns a path that starts with the owner's username or the team folder's name. For the admin CLI only. */
export async function getEntryPath(database: Database, entryId: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    with recursive lineage as (
      select parent_id, owner_id, name, 0 as height from entries where id = ${entryId}
      union all
      select parent.parent_id, parent.owner_id, parent.name, height + 1
      from lineage join entries parent on parent.id = lineage.parent_id
    )
    select coalesce(username, name) as name
    from lineage left join users on users.id = owner_id
    order by height desc
  `.execute(database);
  return rows.map((row) => row.name).join('/');
}
