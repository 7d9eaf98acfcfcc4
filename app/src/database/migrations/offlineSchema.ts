export const OFFLINE_SCHEMA: string[] = [
  `create table offline_entries (
      sequence integer primary key autoincrement,
      entry_id text not null unique,
      record text not null
    )`,
  `create table obsolete_offline_revisions (
      revision text primary key,
      entry_id text not null
    )`,
];
