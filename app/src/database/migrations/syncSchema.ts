export const SYNC_SCHEMA: string[] = [
  `create table sync_tasks (
      sequence integer primary key autoincrement,
      id text not null unique,
      task text not null
    )`,
  `create table sync_issues (
      task_id text primary key references sync_tasks (id) on delete cascade,
      issues text not null
    )`,
  `create table sync_baseline (
      task_id text not null references sync_tasks (id) on delete cascade,
      path_key text not null,
      name text not null,
      remote_id text not null,
      revision text,
      sha256 text,
      deletion_state text check (deletion_state in ('requested', 'approved')),
      primary key (task_id, path_key)
    ) without rowid`,
  `create table sync_local_entries (
      task_id text not null references sync_tasks (id) on delete cascade,
      path text not null,
      type text not null,
      size_bytes integer not null,
      modified_at_ms integer not null,
      sha256 text,
      primary key (task_id, path)
    ) without rowid`,
  `create table sync_remote_listings (
      task_id text not null references sync_tasks (id) on delete cascade,
      folder_id text not null,
      tree_version text not null,
      children text not null,
      primary key (task_id, folder_id)
    )`,
  `create table sync_uploads (
      task_id text not null references sync_tasks (id) on delete cascade,
      upload_key text not null,
      file_id text not null,
      revision text not null,
      primary key (task_id, upload_key)
    )`,
];
