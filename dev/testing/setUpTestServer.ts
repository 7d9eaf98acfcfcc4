import type { ServerOptions } from '@hayloft/server/startServer';
import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/**
 * Starts a server for the calling Vitest file. Call it at the top level. Uploads are indexed and
 * rendered ahead only if `options.jobQueues` includes `background`.
 */
export async function setUpTestServer(options?: ServerOptions): Promise<TestServer> {
  const server = await startTestServer({
    jobQueues: ['conversion', 'transcription', 'maintenance'],
    ...options,
  });
  afterAll(() => server.stop());
  return server;
}
