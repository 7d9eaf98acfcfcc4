import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_checkpoints (
      user_id uuid not null references users on delete cascade,
      task_id uuid not null,
      checkpoint bigint not null,
      primary key (user_id, task_id)
    );
  `.execute(database);
}
