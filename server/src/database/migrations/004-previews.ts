import { randomBytes } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  const secret = randomBytes(32).toString('base64url');
  await sql`create table url_signing_key (secret text not null)`.execute(database);
  await sql`insert into url_signing_key values (${secret})`.execute(database);
}
