import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create collation natural_order (provider = icu, locale = 'und-u-kn-true');

    create table entries (
      id uuid primary key,
      parent_id uuid references entries,
      owner_id uuid references users,
      name text collate natural_order not null,
      name_key text collate "C" not null,
      is_folder boolean not null,
      mime text collate "C" not null,
      size_bytes bigint not null default 0,
      created_at timestamptz(3) not null default now(),
      modified_at timestamptz(3) not null default now(),
      revision uuid,
      storage_key uuid,
      sha256 text collate "C",
      tree_version uuid,
      trashed_at timestamptz(3),
      trashed_by uuid references users,
      trash_root_id uuid references entries,
      purged_at timestamptz(3),
      check (owner_id is null or parent_id is null),
      check (is_folder = (revision is null))
    );
    create unique index entries_unique_name on entries (parent_id, name_key)
      where trashed_at is null;
    create index entries_by_parent on entries (parent_id, is_folder);
    create index entries_by_name on entries (parent_id, is_folder, name)
      where trashed_at is null;
    create index entries_by_modified on entries (parent_id, is_folder, modified_at, name)
      where trashed_at is null;
    create index entries_by_size on entries (parent_id, is_folder, size_bytes, name)
      where trashed_at is null;
    create index entries_by_type on entries (parent_id, is_folder, mime, name)
      where trashed_at is null;

    create table versions (
      revision uuid primary key,
      entry_id uuid not null references entries,
      storage_key uuid not null,
      sha256 text collate "C" not null,
      size_bytes bigint not null,
      modified_at timestamptz(3) not null,
      created_at timestamptz(3) not null default now(),
      created_by uuid not null references users,
      superseded_at timestamptz(3),
      purged_at timestamptz(3)
    );
    create index versions_by_entry on versions (entry_id);
    create index versions_by_storage_key on versions (storage_key);

    create table shares (
      id uuid primary key default gen_random_uuid(),
      entry_id uuid not null references entries,
      invitee_id uuid references users,
      role text not null check (role in ('viewer', 'commenter', 'editor', 'owner')),
      created_at timestamptz(3) not null default now(),
      unique (entry_id, invitee_id)
    );
    create index shares_by_invitee on shares (invitee_id);

    create table labels (
      id uuid primary key,
      owner_id uuid not null references users,
      name text collate natural_order not null,
      color text not null
    );

    create table entry_labels (
      entry_id uuid not null references entries,
      label_id uuid not null references labels on delete cascade,
      primary key (entry_id, label_id)
    );
    create index entry_labels_by_label on entry_labels (label_id);
  `.execute(database);
}
