import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Sums every stored version below `rootId`, in the trash or not. */
export async function getStoredBytes(database: Database, rootId: string): Promise<number> {
  const { rows } = await sql<{ byte_count: number | null }>`
    with recursive folders as (
      select ${rootId}::uuid as id
      union all
      select child.id from folders
      join entries child on child.parent_id = folders.id and child.is_folder and child.purged_at is null
    )
    select sum(versions.size_bytes)::bigint as byte_count from folders
    join entries file on file.parent_id = folders.id and file.purged_at is null
    join versions on versions.entry_id = file.id and versions.purged_at is null
  `.execute(database);
  return rows[0]?.byte_count ?? 0;
}
