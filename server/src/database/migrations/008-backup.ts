import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index entries_by_sha256 on entries (sha256) where trashed_at is null;
  `.execute(database);
}
