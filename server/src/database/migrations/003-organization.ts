import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    alter table entries add column search_name text collate "C" not null;
    -- The planner chooses between the next three indexes by how many sampled names match.
    alter table entries alter column search_name set statistics 500;
    -- Every search reads the whole pending list of a GIN index, so it is limited to 256 kB.
    create index entries_by_trigram on entries using gin (search_name gin_trgm_ops)
      with (gin_pending_list_limit = 256) where trashed_at is null;
    create index entries_by_character on entries using gin (string_to_array(search_name, null))
      with (gin_pending_list_limit = 256) where trashed_at is null;
    create index entries_by_recency on entries (modified_at, id)
      include (search_name, parent_id, mime) where trashed_at is null and owner_id is null;
    create index entries_by_mime on entries (mime);

    create index entries_in_trash on entries (trash_root_id, trashed_at, id)
      where trashed_at is not null and purged_at is null;
    create index entries_awaiting_release on entries (purged_at)
      where purged_at is not null and trash_root_id is not null;
    create unique index team_folders_unique_name on entries (name_key)
      where parent_id is null and owner_id is null;

    create index versions_by_superseded_time on versions (superseded_at)
      where superseded_at is not null and purged_at is null;
    create table released_versions (revision uuid primary key references versions);

    alter table labels add column name_key text collate "C" not null;
    create unique index labels_unique_name on labels (owner_id, name_key);

    create table recent_files (
      user_id uuid not null references users,
      entry_id uuid not null references entries,
      activity text not null check (activity in ('opened', 'uploaded', 'changed')),
      occurred_at timestamptz(3) not null,
      primary key (user_id, entry_id)
    );
    create index recent_files_by_time on recent_files (user_id, occurred_at, entry_id);
  `.execute(database);
}
