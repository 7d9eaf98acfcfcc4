import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    -- No stemming and no stop words, because a drive holds many languages.
    create text search configuration content_search (copy = simple);
    alter text search configuration content_search
      alter mapping for word, hword, hword_part, numword with unaccent, simple;

    create table content_texts (
      storage_key uuid primary key,
      search_vector tsvector not null
    );
    create index content_texts_by_lexeme on content_texts using gin (search_vector);
    create index if not exists entries_by_storage_key on entries (storage_key);
  `.execute(database);
}
