import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { ContentStore } from './storage/ContentStore';

/** The resources that routes, jobs and admin commands share. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  pool: Pool;
  database: Database;
  contentStore: ContentStore;
}

/** What an entry point can replace. */
export type ContextOptions = object;

/** Connects, migrates and opens the data directory. Release the result with `closeContext`. */
export async function openContext(
  config: Config,
  _options: ContextOptions = {},
): Promise<ServerContext> {
  const logger = pino({ level: config.logLevel });
  const { pool, database } = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, pool);
  const contentStore = await ContentStore.open(config.dataDirectory);
  return { config, logger, pool, database, contentStore };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.database.destroy();
}
