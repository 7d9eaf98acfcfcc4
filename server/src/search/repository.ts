import { getSearchTerms, type SearchCriteria } from '@hayloft/contract/search';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { selectTimeRange, type TimeKey } from '../paging/timeOrder';
import type { CandidateRange } from '../paging/accessibleRows';
import { matchContentText } from '../fullText/matchContentText';

export interface MatchCriteria extends Omit<SearchCriteria, 'type'> {
  /** `content` selects the entries that match by their text and not by their name. */
  field: 'name' | 'content';
  mimeTypes: string[] | undefined;
}

export function listMatches(
  database: Database,
  { field, query: text, mimeTypes, labelId, modifiedFrom, modifiedTo }: MatchCriteria,
  range: CandidateRange,
): Promise<TimeKey[]> {
  let query = database
    .selectFrom('entries')
    .select(['id', 'modified_at as time'])
    .where('trashed_at', 'is', null)
    .where('owner_id', 'is', null)
    .where(range.filter);

  query =
    field === 'name'
      ? query.where(matchName(text))
      : query
          .where(matchContentText('entries.storage_key', text))
          .where(({ not }) => not(matchName(text)));
  if (mimeTypes) query = query.where('mime', '=', sql<string>`any(${mimeTypes})`);
  if (modifiedFrom) query = query.where('modified_at', '>=', new Date(modifiedFrom));
  if (modifiedTo) query = query.where('modified_at', '<=', new Date(modifiedTo));
  if (labelId) {
    query = query.where(
      'id',
      'in',
      database.selectFrom('entry_labels').select('entry_id').where('label_id', '=', labelId),
    );
  }
  return selectTimeRange(query, ['modified_at', 'id'], range).execute();
}

/** Returns the distinct MIME types of all entries, with one index lookup for each. */
export async function listMimeTypes(database: Database): Promise<string[]> {
  const { rows } = await sql<{ mime: string }>`
    with recursive types (mime) as (
      select min(mime) from entries
      union all
      select (select min(mime) from entries where mime > types.mime) from types
      where mime is not null
    )
    select mime from types where mime is not null
  `.execute(database);
  return rows.map((row) => row.mime);
}

function matchName(text: string): Expression<SqlBool> {
  const terms = getSearchTerms(text);
  if (terms.length === 0) return sql.lit(true);

  const conditions = terms.map(
    (term) => sql`search_name like ${`%${term.replace(/[\\%_]/g, '\\$&')}%`}`,
  );
  // The trigram index needs three consecutive letters or digits. This condition has its own index.
  if (!terms.some((term) => /[\p{L}\p{N}]{3}/u.test(term))) {
    conditions.push(sql`string_to_array(search_name, null) @> ${[...terms.join('')]}::text[]`);
  }
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
