import type { PhotoAsset } from '@/platform/photoLibrary';
import type { SqlDatabase } from '@/platform/storage';

const ASSET_COLUMNS = 'id, name, captured_at_ms as capturedAtMs, modified_at_ms as modifiedAtMs';

/** The number of selected assets in each status. */
export type AssetCounts = Record<'pending' | 'uploaded' | 'failed', number>;

export interface PendingAsset extends PhotoAsset {
  /** Set when an earlier export of the asset did not finish. */
  exportStartedAtMs: number | null;
}

export interface FailedAsset extends PhotoAsset {
  error: string;
}

/** Selects `assets`, and makes the new and the changed ones pending. Writes no unchanged row. */
export function saveScannedAssets(database: SqlDatabase, assets: PhotoAsset[]): Promise<void> {
  const rows = assets.map((asset) => [
    asset.id,
    asset.name,
    asset.capturedAtMs,
    asset.modifiedAtMs,
  ]);
  const hasChanged = `(name, captured_at_ms, modified_at_ms)
    is not (excluded.name, excluded.captured_at_ms, excluded.modified_at_ms)`;
  // Without `where true`, SQLite parses `on conflict` as part of a join.
  return database.runStatement(
    `insert into backup_assets (id, name, captured_at_ms, modified_at_ms)
     select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(?) where true
     on conflict (id) do update
     set status = iif(${hasChanged}, 'pending', status), is_selected = 1, name = excluded.name,
       captured_at_ms = excluded.captured_at_ms, modified_at_ms = excluded.modified_at_ms
     where is_selected = 0 or ${hasChanged}`,
    [JSON.stringify(rows)],
  );
}

export async function listSelectedAssetIds(database: SqlDatabase): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    'select id from backup_assets where is_selected = 1',
  );
  return rows.map((row) => row.id);
}

/** Keeps the status, so that an asset that is selected again needs no new hash. */
export function deselectAssets(database: SqlDatabase, assetIds: string[]): Promise<void> {
  return database.runStatement(
    'update backup_assets set is_selected = 0 where id in (select value from json_each(?))',
    [JSON.stringify(assetIds)],
  );
}

export async function countAssets(database: SqlDatabase): Promise<AssetCounts> {
  const rows = await database.queryRows<{ status: keyof AssetCounts; assetCount: number }>(
    'select status, count(*) as assetCount from backup_assets where is_selected = 1 group by status',
  );
  const counts = { pending: 0, uploaded: 0, failed: 0 };
  for (const { status, assetCount } of rows) counts[status] = assetCount;
  return counts;
}

/** Returns the newest first, and those with an unfinished export last. */
export function listPendingAssets(database: SqlDatabase, limit: number): Promise<PendingAsset[]> {
  return database.queryRows(
    `select ${ASSET_COLUMNS}, export_started_at_ms as exportStartedAtMs
     from backup_assets where is_selected = 1 and status = 'pending'
     order by export_started_at_ms, captured_at_ms desc limit ?`,
    [limit],
  );
}

/** Returns the newest first. */
export function listFailedAssets(database: SqlDatabase, limit: number): Promise<FailedAsset[]> {
  return database.queryRows(
    `select ${ASSET_COLUMNS}, error from backup_assets where is_selected = 1 and status = 'failed'
     order by captured_at_ms desc limit ?`,
    [limit],
  );
}

/** Pass null when the export has finished. */
export function setExportStartTime(
  database: SqlDatabase,
  assetId: string,
  startedAtMs: number | null,
): Promise<void> {
  return database.runStatement('update backup_assets set export_started_at_ms = ? where id = ?', [
    startedAtMs,
    assetId,
  ]);
}

/** Each of `hashes` must be a confirmed row of `backup_contents`. */
export function markAssetUploaded(
  database: SqlDatabase,
  assetId: string,
  hashes: string[],
): Promise<void> {
  return database.runTransaction([
    { sql: 'delete from backup_asset_contents where asset_id = ?', params: [assetId] },
    {
      sql: `insert into backup_asset_contents (asset_id, sha256)
            select distinct ?, value from json_each(?)`,
      params: [assetId, JSON.stringify(hashes)],
    },
    { sql: "update backup_assets set status = 'uploaded' where id = ?", params: [assetId] },
  ]);
}

export function markAssetFailed(
  database: SqlDatabase,
  assetId: string,
  error: string,
  failedAtMs: number,
): Promise<void> {
  return database.runStatement(
    "update backup_assets set status = 'failed', error = ?, failed_at_ms = ? where id = ?",
    [error, failedAtMs, assetId],
  );
}

/** Makes failed assets pending again: all, or those that match the given filters. */
export function requeueFailedAssets(
  database: SqlDatabase,
  { assetId, failedBeforeMs }: { assetId?: string; failedBeforeMs?: number },
): Promise<void> {
  return database.runStatement(
    `update backup_assets set status = 'pending' where is_selected = 1 and status = 'failed'
       and id = coalesce(?, id) and failed_at_ms <= coalesce(?, failed_at_ms)`,
    [assetId ?? null, failedBeforeMs ?? null],
  );
}
