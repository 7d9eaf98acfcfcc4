import { idSchema } from '@hayloft/contract/ids';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from '../database/cursors';

/** The sort key of a list that is ordered newest first. */
export const timeKeySchema = z.object({
  time: z.coerce.date().min(new Date('1000-01-01')),
  id: idSchema,
});
export type TimeKey = z.infer<typeof timeKeySchema>;

export interface TimeRange {
  after: TimeKey | undefined;
  limit: number;
}

/** Orders `query` newest first, and limits it to the rows that follow `after`. */
export function selectTimeRange<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  [timeColumn, idColumn]: [string, string],
  { after, limit }: TimeRange,
): SelectQueryBuilder<Tables, Table, Row> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const orderedQuery = query.orderBy(time, 'desc').orderBy(id, 'desc').limit(limit);
  if (!after) return orderedQuery;
  return orderedQuery.where(sql<boolean>`(${time}, ${id}) < (${after.time}, ${after.id})`);
}

export function decodeTimeCursor(cursor: string | undefined): TimeKey | undefined {
  return cursor ? decodeCursor(cursor, timeKeySchema) : undefined;
}
