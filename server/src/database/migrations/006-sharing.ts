import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table shares
      add created_by uuid references users,
      add link_token text collate "C" unique,
      add link_expires_at text,
      add link_password_hash text,
      add check ((invitee_id is null) = (link_token is not null));
    create unique index shares_one_link on shares (entry_id) where invitee_id is null;
    create index shares_by_creator on shares (created_by);

    create table recent_invitees (
      user_id uuid not null references users,
      invitee_id uuid not null references users,
      last_shared_at timestamptz not null default clock_timestamp(),
      primary key (user_id, invitee_id)
    );

    create table comments (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      entry_id uuid not null references entries,
      author_id uuid not null references users,
      body text not null,
      created_at timestamptz(3) not null default now()
    );
    create index comments_by_entry on comments (entry_id, sequence);

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      type text not null check (type in ('permission_changed', 'comment_added')),
      recipient_id uuid not null references users,
      actor_id uuid not null references users,
      entry_id uuid not null references entries,
      file_name text not null,
      role text,
      comment_id uuid references comments on delete cascade,
      is_read boolean not null default false,
      created_at timestamptz(3) not null default now()
    );
    create index notifications_by_recipient on notifications (recipient_id, sequence);
    create index notifications_by_comment on notifications (comment_id);

    create table push_subscriptions (
      session_id uuid primary key references sessions on delete cascade,
      push_token text not null,
      created_at timestamptz(3) not null default now()
    );
  `.execute(database);
}
