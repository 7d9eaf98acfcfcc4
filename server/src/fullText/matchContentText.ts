import { sql, type Expression, type SqlBool } from 'kysely';
import { isUnspacedScript, listLexemes } from './lexemes';

/** A shorter prefix starts some word of nearly every document. */
const MIN_PREFIX_LENGTH = 4;

/** True for content whose text or transcript has every word of `query`, or words that start so. */
export function matchContentText(storageKeyColumn: string, query: string): Expression<SqlBool> {
  // A lexeme has only letters, marks and digits, so it cannot contain tsquery syntax.
  const terms = listLexemes(query).map((lexeme) =>
    lexeme.length >= MIN_PREFIX_LENGTH || isUnspacedScript(lexeme)
      ? `'${lexeme}':*`
      : `'${lexeme}'`,
  );
  if (terms.length === 0) return sql<SqlBool>`false`;
  // `= any(array(…))` is evaluated once, and can join an OR of index scans.
  return sql<SqlBool>`${sql.ref(storageKeyColumn)} = any(array(
    select storage_key from content_texts where search_vector @@ ${terms.join(' & ')}::tsquery
  ))`;
}
