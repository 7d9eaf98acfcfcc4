import {
  Kysely,
  PostgresDialect,
  sql,
  type Expression,
  type SqlBool,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

// Byte counts and row counts stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<{ pool: pg.Pool; database: Database }> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 10_000,
    // The planner overestimates recursive queries, and would spend longer compiling than running.
    options: '-c jit=off',
  });
  const logError = (error: Error): void =>
    logger.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw createConnectionError(error);
  });
  return { pool, database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}

export function createConnectionError(cause: NodeJS.ErrnoException): Error {
  return new Error(
    `Cannot connect to PostgreSQL (${cause.message || cause.code}). Start it, and set DATABASE_URL to postgres://user:password@host:5432/database.`,
  );
}

/** `column = any(ids)`: one parameter for any number of ids, and valid for an empty list. */
export function matchAnyId(column: string, ids: readonly string[]): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;
}
