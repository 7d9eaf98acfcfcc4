import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table server_identity (id uuid primary key);
    insert into server_identity values (gen_random_uuid());

    create table users (
      id uuid primary key,
      username text not null unique,
      display_name text not null,
      password_hash text not null,
      root_folder_id uuid not null unique,
      disabled_at timestamptz(3),
      created_at timestamptz(3) not null default now()
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash text not null unique,
      device_name text not null,
      status text not null default 'active' check (status in ('active', 'ended', 'removed')),
      created_at timestamptz(3) not null default now(),
      last_used_at timestamptz(3) not null default now()
    );
    create index sessions_by_user on sessions (user_id);

    create table idempotency_keys (
      user_id uuid not null references users,
      key text not null,
      request_hash text not null,
      response text,
      created_at timestamptz(3) not null default now(),
      primary key (user_id, key)
    );
  `.execute(database);
}
