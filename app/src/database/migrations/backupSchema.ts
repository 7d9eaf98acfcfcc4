export const BACKUP_SCHEMA: string[] = [
  // `is_selected` is 0 for an asset that the last complete scan did not list.
  `create table backup_assets (
      id text primary key,
      name text not null,
      captured_at_ms integer,
      modified_at_ms integer,
      is_selected integer not null default 1,
      status text not null default 'pending',
      export_started_at_ms integer,
      error text,
      failed_at_ms integer
    ) without rowid`,
  `create index backup_assets_by_status
      on backup_assets (is_selected, status, export_started_at_ms, captured_at_ms desc)`,
  // `upload_parent_id` is the folder of an unfinished upload, and null once the server confirms it.
  `create table backup_contents (
      sha256 text primary key,
      file_id text not null,
      revision text not null,
      upload_parent_id text
    ) without rowid`,
  `create table backup_asset_contents (
      asset_id text not null references backup_assets,
      sha256 text not null references backup_contents on delete cascade,
      primary key (asset_id, sha256)
    ) without rowid`,
  'create index backup_asset_contents_by_sha256 on backup_asset_contents (sha256)',
];
