import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import { signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { shouldRunWith } from './support/programs';
import { createServerProcess, ServerProcess, startServerProcess } from './support/ServerProcess';
import { setUpSuite } from './support/setUpSuite';

it('names each invalid setting', async () => {
  const server = new ServerProcess({ DATABASE_URL: 'localhost', PORT: 'http', TRUST_PROXY: 'yes' });

  await expect(server.start()).rejects.toThrow(/DATABASE_URL: .*; PORT: .*; TRUST_PROXY: /);
});

it('has no account after its first start', async () => {
  const server = await startServerProcess();

  expect((await server.runAdminCommand(['user', 'list'])).stdout).toBe('');
});

describe('after a sign-in, an upload and a shutdown', () => {
  let server, user;

  setUpSuite(async () => {
    server = await startServerProcess();
    user = await server.addUser();
    await user.createFile('a.bin');
    await server.stop();
  });

  it('has logged the requests without the password and the token', () => {
    const log = JSON.stringify(server.logRecords);

    expect(log).toContain('/auth/login');
    expect(log).not.toContain(TEST_PASSWORD);
    expect(log).not.toContain(user.token);
  });

  it('refuses to start with this database and an empty directory', async () => {
    const otherServer = await createServerProcess();
    otherServer.environment.DATABASE_URL = server.environment.DATABASE_URL;

    await expect(otherServer.start()).rejects.toThrow('does not hold the files of this database');
  });

  it('refuses to start with this directory and another database', async () => {
    const otherServer = await createServerProcess();
    otherServer.environment.DATA_DIRECTORY = server.environment.DATA_DIRECTORY;

    await expect(otherServer.start()).rejects.toThrow('belongs to another database');
  });
});

it('finishes a running upload before it exits on SIGTERM', async () => {
  const server = await startServerProcess();
  const user = await server.addUser();
  const revision = randomUUID();
  await user.sendUpload({ revision, content: '', sizeBytes: 2 });
  const body = new PassThrough();
  const response = user.http.patch(`/uploads/${revision}`, body, {
    headers: { 'Tus-Resumable': TUS_VERSION, 'Content-Type': TUS_CONTENT_TYPE, 'Upload-Offset': 0 },
  });
  body.write('a');
  await waitUntil(() => server.logRecords.some(({ req }) => req?.method === 'PATCH'));

  const exitCode = server.stop();
  await waitUntil(() => server.logRecords.some(({ msg }) => msg === 'Stopping'));
  body.end('b');

  expect((await response).data).toMatchObject({ revision });
  expect(await exitCode).toBe(0);
});

it.runIf(shouldRunWith('pg_dump', '--version'))(
  'serves the same files after the documented backup and restore',
  async () => {
    const [server, restoredServer] = [await startServerProcess(), await createServerProcess()];
    const user = await server.addUser();
    const file = await user.createFile('a.bin', { content: 'only copy' });
    const dumpPath = `${await createTestDirectory()}/hayloft.dump`;

    await execa`pg_dump --format custom --file ${dumpPath} ${server.environment.DATABASE_URL}`;
    await user.replaceContent(file, 'written between the dump and the copy');
    await cp(server.environment.DATA_DIRECTORY, restoredServer.environment.DATA_DIRECTORY, {
      recursive: true,
    });
    await execa`pg_restore --no-owner --exit-on-error --dbname ${restoredServer.environment.DATABASE_URL} ${dumpPath}`;
    await restoredServer.start();

    const restoredUser = await signInTestUser(restoredServer.url, user.username);
    expect(String(await restoredUser.downloadContent(file.id))).toBe('only copy');
    expect((await restoredServer.runAdminCommand(['verify'])).stdout).toContain(
      'All 1 stored files match',
    );
  },
);
