import { existsSync } from 'node:fs';
import { createConnectionError } from '@hayloft/server/database/connection';
import pg from 'pg';

// Test runners do not read .env by themselves.
if (existsSync('.env')) process.loadEnvFile();

const ADMIN_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

/** Returns the URL of the database `name` on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
}

/** Returns false when the database already exists. */
export async function createDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount) return false;
  // The locale of a new cluster can be C, in which search finds only ASCII names.
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8' locale ${pg.escapeLiteral(getUtf8Locale())}`,
  );
  return true;
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` needs a superuser whenever autovacuum is connected.
  await runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [name],
  );
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

function getUtf8Locale(): string {
  return process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
}

async function runAdminQuery(sql: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: ADMIN_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
