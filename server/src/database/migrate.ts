import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as entries from './migrations/002-entries';

/** A released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-entries': entries,
};

export async function migrateDatabase(database: Database, pool: Pool): Promise<void> {
  const silentLogger = new Logger(() => () => {});
  await runMigrations({ pgPool: pool, logger: silentLogger });

  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
