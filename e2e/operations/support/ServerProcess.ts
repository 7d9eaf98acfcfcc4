import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { createTemporaryStorage } from '@hayloft/dev/testing/testServer';
import { signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { execa, type ResultPromise } from 'execa';

/** The production build, run as an owner runs it. */
export class ServerProcess {
  /** The parsed lines of standard output. */
  readonly logRecords = [];
  private child?: ResultPromise;

  constructor(readonly environment: Record<string, string>) {}

  get url() {
    return `http://127.0.0.1:${this.environment.PORT}`;
  }

  /** `wrapperCommand` precedes the server's own command. Rejects with the output of a failed start. */
  async start(wrapperCommand: string[] = []) {
    const [program, ...programArguments] = [...wrapperCommand, 'node', 'server/dist/main.js'];
    const { logRecords } = this;
    const child = execa(program, programArguments, {
      env: this.environment,
      reject: false,
      *stdout(line) {
        logRecords.push(JSON.parse(line));
        yield line;
      },
    });
    this.child = child;
    await waitUntil(() => child.exitCode !== null || fetch(`${this.url}/health`).catch(() => null));
    if (child.exitCode !== null) throw new Error((await child).stderr);
  }

  /** Returns the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child?.kill(signal);
    return (await this.child)?.exitCode;
  }

  runAdminCommand(commandArguments: string[], input = '') {
    return execa('node', ['server/dist/admin.js', ...commandArguments], {
      env: this.environment,
      input,
    });
  }

  async addUser(username = 'owner') {
    await this.runAdminCommand(['user', 'add', username, '--password-stdin'], TEST_PASSWORD);
    return signInTestUser(this.url, username);
  }
}

/** Returns a stopped server with an empty database, which is removed after the current test. */
export async function createServerProcess() {
  const storage = await createTemporaryStorage();
  const server = new ServerProcess({ ...storage.environment, PORT: String(await findFreePort()) });
  // These override the settings for a device in .env.
  Object.assign(server.environment, {
    HOST: '127.0.0.1',
    PUBLIC_URL: server.url,
    LOG_LEVEL: 'info',
  });
  addTestCleanup(async () => {
    await server.stop('SIGKILL');
    await storage.removeStorage();
  });
  return server;
}

export async function startServerProcess() {
  const server = await createServerProcess();
  await server.start();
  return server;
}
