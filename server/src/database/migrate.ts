import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as entries from './migrations/002-entries';
import * as organization from './migrations/003-organization';
import * as previews from './migrations/004-previews';
import * as jobs from './migrations/005-jobs';
import * as sharing from './migrations/006-sharing';
import * as sync from './migrations/007-sync';
import * as backup from './migrations/008-backup';

/** A released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-entries': entries,
  '003-organization': organization,
  '004-previews': previews,
  '005-jobs': jobs,
  '006-sharing': sharing,
  '007-sync': sync,
  '008-backup': backup,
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
