import { sql, type Insertable, type InsertQueryBuilder, type InsertResult } from 'kysely';
import type { Database } from './connection';
import type { Tables } from './tables';

/**
 * Builds an insert that has one JSON parameter, whereas `values` builds, sends and plans one per
 * value. The first of `rows` determines the columns.
 */
export function buildBulkInsert<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  return database.insertInto(table).columns(columns).expression(sql`
    select ${sql.join(columns.map(sql.ref))}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
  `);
}
