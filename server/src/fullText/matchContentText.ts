import { sql, type Expression, type SqlBool } from 'kysely';

/** True for content whose text or transcript has every word of `query`. */
export function matchContentText(storageKeyColumn: string, query: string): Expression<SqlBool> {
  // `= any(array(…))` is evaluated once, and can join an OR of index scans.
  return sql<SqlBool>`${sql.ref(storageKeyColumn)} = any(array(
    select storage_key from content_texts
    where search_vector @@ plainto_tsquery('content_search', ${query})
  ))`;
}
