import type { ServerOptions } from '@hayloft/server/startServer';
import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** `startTestServer` for the calling Vitest file. Call it at the top level. */
export async function setUpTestServer(options?: ServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
