import type { SqlDatabase } from '@/platform/storage';

/** The statements of schema version `index + 1`. A released migration is never edited. */
const MIGRATIONS: string[][] = [
  [
    `create table transfers (
      sequence integer primary key autoincrement,
      id text not null unique,
      request text not null,
      status text not null,
      error text
    )`,
  ],
];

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
