import { execa } from 'execa';
import type { TestServer } from './testServer';

/** Runs the admin CLI on the database and data directory of `server`. Resolves for any exit code. */
export function runAdminCommand(
  server: TestServer,
  commandArguments: string[],
  input = '',
): Promise<{ exitCode?: number; stdout: string; stderr: string }> {
  const { databaseUrl, dataDirectory } = server.context.config;
  return execa('node', ['server/dist/admin.js', ...commandArguments], {
    env: { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory },
    input,
    reject: false,
  });
}
