import type { FileEntry } from '@hayloft/contract/entries';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { TimeKey, TimeRange } from './timeOrder';
import { listAccessible, type Access } from '../entries/access';
import { serializeEntries } from '../entries/serialization';
import { matchVisibleEntries } from './visibilityRepository';

/** After this many batches, filtering in SQL is likely to cost less than checking further rows. */
const UNFILTERED_BATCH_COUNT = 2;

export interface CandidateRange extends TimeRange {
  /** A condition on `entries`, which the query must apply. */
  filter: Expression<SqlBool>;
}

/**
 * Returns the first `limit` rows of `listCandidates` whose entry, `row.id`, the user may see.
 * `listAccessible` decides for every row; `filter` only bounds the number of rows to check.
 */
export async function listAccessibleRows<Row extends TimeKey>(
  database: Database,
  userId: string,
  { after: initialKey, limit }: TimeRange,
  listCandidates: (range: CandidateRange) => Promise<Row[]>,
): Promise<(Row & Access)[]> {
  const rows: (Row & Access)[] = [];
  let after = initialKey;
  for (let batchIndex = 0; rows.length < limit; batchIndex++) {
    const filter =
      batchIndex < UNFILTERED_BATCH_COUNT ? sql.lit(true) : matchVisibleEntries(userId);
    const batchSize = Math.min(limit, 2 * (limit - rows.length));
    const candidates = await listCandidates({ after, limit: batchSize, filter });
    rows.push(...(await filterAccessibleRows(database, userId, candidates)));
    if (candidates.length < batchSize) break;
    after = candidates.at(-1);
  }
  return rows.slice(0, limit);
}

/** Returns the rows whose entry, `row.id`, the user may see, each with its `Access`. */
export async function filterAccessibleRows<Row extends { id: string }>(
  database: Database,
  userId: string,
  rows: Row[],
  options?: { includeTrashed: boolean },
): Promise<(Row & Access)[]> {
  if (rows.length === 0) return [];
  const entryIds = rows.map((row) => row.id);
  const accesses = await listAccessible(database, userId, entryIds, options);
  const accessesById = new Map(accesses.map((access) => [access.entry.id, access]));
  return rows.flatMap((row) => {
    const access = accessesById.get(row.id);
    return access ? { ...row, ...access } : [];
  });
}

/** Returns the `FileEntry` of each row, extended by the result of `getExtraFields`. */
export async function serializeRows<Row extends Access, ExtraFields>(
  database: Database,
  userId: string,
  rows: Row[],
  getExtraFields: (row: Row) => ExtraFields,
): Promise<(FileEntry & ExtraFields)[]> {
  const entries = await serializeEntries(database, userId, rows);
  return entries.map((entry, index) => ({ ...entry, ...getExtraFields(rows[index] as Row) }));
}
