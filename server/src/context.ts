import { setMaxListeners } from 'node:events';
import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { JOB_QUEUES, type JobQueue } from './jobs/types';
import { findMissingPrograms } from './programs/prerequisites';
import { findBubblewrapSandbox, type Sandbox } from './programs/sandbox';
import { ContentStore } from './storage/ContentStore';
import { CommitQueue } from './uploads/CommitQueue';

/** The resources that routes, jobs and admin commands share. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  pool: Pool;
  database: Database;
  contentStore: ContentStore;
  commitQueue: CommitQueue;
  jobQueues: readonly JobQueue[];
  missingPrograms: string[];
  /** Null makes the server refuse to open office files. */
  sandbox: Sandbox | null;
  /** Aborts when the server starts to stop, which kills the running programs. */
  shutdown: AbortController;
}

/** What an entry point can replace. */
export interface ContextOptions {
  /** Used where bubblewrap cannot run. */
  fallbackSandbox?: Sandbox;
  /** The queues that get a worker. Defaults to all. */
  jobQueues?: JobQueue[];
}

/** Connects, migrates and opens the data directory. Release the result with `closeContext`. */
export async function openContext(
  config: Config,
  options: ContextOptions = {},
): Promise<ServerContext> {
  const logger = pino({ level: config.logLevel });
  const { pool, database } = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, pool);
  const contentStore = await ContentStore.open(config.dataDirectory);
  const bubblewrapSandbox = await findBubblewrapSandbox(contentStore.temporaryDirectory);
  const shutdown = new AbortController();
  // Each running program adds a listener.
  setMaxListeners(0, shutdown.signal);
  return {
    config,
    logger,
    pool,
    database,
    contentStore,
    commitQueue: new CommitQueue(database),
    jobQueues: options.jobQueues ?? JOB_QUEUES,
    missingPrograms: findMissingPrograms(),
    sandbox: bubblewrapSandbox ?? options.fallbackSandbox ?? null,
    shutdown,
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.database.destroy();
}
