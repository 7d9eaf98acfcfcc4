import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type job_status as enum ('queued', 'running', 'done', 'failed');

    create table conversion_jobs (
      id uuid primary key default gen_random_uuid(),
      entry_id uuid not null references entries on delete cascade,
      revision uuid not null references versions on delete cascade,
      status job_status not null default 'queued',
      error text,
      attempt_count integer not null default 0,
      created_at timestamptz not null default now(),
      user_id uuid not null references users on delete cascade,
      target_type text not null check (target_type in ('doc', 'sheet', 'slide')),
      warning text,
      result_entry_id uuid not null default gen_random_uuid(),
      result_revision uuid not null default gen_random_uuid()
    );
    create index conversion_jobs_by_revision on conversion_jobs (revision);
    create unique index conversion_jobs_active on conversion_jobs (revision, user_id)
      where status in ('queued', 'running');

    create table transcription_jobs (
      id uuid primary key default gen_random_uuid(),
      entry_id uuid not null references entries on delete cascade,
      revision uuid not null references versions on delete cascade,
      status job_status not null default 'queued',
      error text,
      attempt_count integer not null default 0,
      created_at timestamptz not null default now(),
      duration_seconds integer not null,
      processed_seconds integer not null default 0,
      text text
    );
    create index transcription_jobs_by_revision on transcription_jobs (revision, created_at);
    create unique index transcription_jobs_active on transcription_jobs (revision)
      where status in ('queued', 'running');

    create table content_texts (
      storage_key uuid primary key,
      search_vector tsvector not null
    );
    create index content_texts_by_lexeme on content_texts using gin (search_vector);
    create index if not exists entries_by_storage_key on entries (storage_key);

    create function delete_purged_text() returns trigger language plpgsql as $$
    begin
      delete from conversion_jobs where revision = new.revision;
      delete from transcription_jobs where revision = new.revision;
      delete from content_texts
      where storage_key = new.storage_key and not exists (
        select from versions where storage_key = new.storage_key and purged_at is null
      );
      return null;
    end $$;
    create trigger delete_purged_text after update of purged_at on versions
      for each row when (new.purged_at is not null) execute function delete_purged_text();
  `.execute(database);
}
