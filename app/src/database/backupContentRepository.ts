import type { HashMatch } from '@hayloft/contract/backup';
import type { SqlDatabase } from '@/platform/storage';

const CONTENT_COLUMNS = 'sha256, file_id as fileId, revision, upload_parent_id as uploadParentId';

/** The revision under which the server holds, or is receiving, the bytes with `sha256`. */
export interface BackupContent extends HashMatch {
  /** The folder of an unfinished upload. Null once the server has confirmed `revision`. */
  uploadParentId: string | null;
}

export function listContents(database: SqlDatabase, hashes: string[]): Promise<BackupContent[]> {
  return database.queryRows(
    `select ${CONTENT_COLUMNS} from backup_contents
     where sha256 in (select value from json_each(?))`,
    [JSON.stringify(hashes)],
  );
}

/** Returns one page, in the order of `sha256`. */
export function listConfirmedContents(
  database: SqlDatabase,
  afterSha256: string,
  limit: number,
): Promise<BackupContent[]> {
  return database.queryRows(
    `select ${CONTENT_COLUMNS} from backup_contents
     where upload_parent_id is null and sha256 > ? order by sha256 limit ?`,
    [afterSha256, limit],
  );
}

export function saveContents(database: SqlDatabase, contents: BackupContent[]): Promise<void> {
  return database.runStatement(
    `insert into backup_contents (sha256, file_id, revision, upload_parent_id)
     select value ->> 'sha256', value ->> 'fileId', value ->> 'revision', value ->> 'uploadParentId'
     from json_each(?) where true
     on conflict (sha256) do update
     set file_id = excluded.file_id, revision = excluded.revision,
       upload_parent_id = excluded.upload_parent_id`,
    [JSON.stringify(contents)],
  );
}

/** Deletes the records of `hashes`, and makes each asset that has one of them pending. */
export function invalidateContents(database: SqlDatabase, hashes: string[]): Promise<void> {
  const params = [JSON.stringify(hashes)];
  return database.runTransaction([
    {
      sql: `update backup_assets set status = 'pending' where id in (
              select asset_id from backup_asset_contents
              where sha256 in (select value from json_each(?)))`,
      params,
    },
    { sql: 'delete from backup_contents where sha256 in (select value from json_each(?))', params },
  ]);
}
