import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Does nothing for purged content. The row lock makes a concurrent purge see the new row. */
export async function saveLexemes(
  database: Database,
  storageKey: string,
  lexemes: string[],
): Promise<void> {
  await sql`
    insert into content_texts (storage_key, search_vector)
    select storage_key, array_to_tsvector(string_to_array(${lexemes.join(' ')}, ' '))
    from versions
    where storage_key = ${storageKey} and purged_at is null
    limit 1
    for share
    on conflict (storage_key) do update set search_vector = excluded.search_vector
  `.execute(database);
}

export async function isContentIndexed(database: Database, storageKey: string): Promise<boolean> {
  const row = await database
    .selectFrom('content_texts')
    .select('storage_key')
    .where('storage_key', '=', storageKey)
    .executeTakeFirst();
  return row !== undefined;
}
