import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseConfig } from '@hayloft/server/config';
import { startServer, type RunningServer, type ServerOptions } from '@hayloft/server/startServer';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../server/databases';
import { runWithoutSandbox } from '../server/runWithoutSandbox';
import { findFreePort } from './findFreePort';
import { registerTestRoutes } from './testRoutes';

export interface TestServer extends RunningServer {
  url: string;
}

export interface TemporaryStorage {
  /** The server's DATABASE_URL and DATA_DIRECTORY. */
  environment: { DATABASE_URL: string; DATA_DIRECTORY: string };
  removeStorage(): Promise<void>;
}

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseName = `hayloft_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hayloft-test-'));
  return {
    environment: { DATABASE_URL: getDatabaseUrl(databaseName), DATA_DIRECTORY: dataDirectory },
    async removeStorage() {
      await dropDatabase(databaseName);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

/**
 * Starts the real server in this process, on a temporary database and data directory. Uploads are
 * indexed and rendered ahead only if `options.jobQueues` includes `background`.
 */
export async function startTestServer(options: ServerOptions = {}): Promise<TestServer> {
  const storage = await createTemporaryStorage();
  const config = parseConfig({
    ...storage.environment,
    PORT: String(await findFreePort()),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  });
  const server = await startServer(config, {
    fallbackSandbox: runWithoutSandbox,
    jobQueues: ['conversion', 'transcription', 'maintenance'],
    ...options,
    async extendHttpServer(httpServer, context) {
      await options.extendHttpServer?.(httpServer, context);
      registerTestRoutes(httpServer, context);
    },
  });

  return {
    ...server,
    url: config.publicUrl,
    async stop() {
      await server.stop();
      await storage.removeStorage();
    },
  };
}
