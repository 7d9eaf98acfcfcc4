import type { SqlDatabase } from '@/platform/storage';
import { BACKUP_SCHEMA } from './migrations/backupSchema';
import { OFFLINE_SCHEMA } from './migrations/offlineSchema';
import { SYNC_SCHEMA } from './migrations/syncSchema';
import { TRANSFER_SCHEMA } from './migrations/transferSchema';

/** The statements of schema version `index + 1`. A released migration is never edited. */
const MIGRATIONS: string[][] = [TRANSFER_SCHEMA, OFFLINE_SCHEMA, SYNC_SCHEMA, BACKUP_SCHEMA];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('pragma user_version');
  const currentVersion = row?.user_version ?? 0;
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.runTransaction(
      [...statements, `pragma user_version = ${index + 1}`].map((sql) => ({ sql })),
    );
  }
}
