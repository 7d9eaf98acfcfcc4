import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { MIB } from '@hayloft/contract/limits';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import { convertFile } from '@hayloft/dev/testing/jobs';
import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from './support/databaseProxy';
import { shouldRunWith } from './support/programs';
import { createServerProcess } from './support/ServerProcess';
import { setUpSuite } from './support/setUpSuite';

describe('an outage of PostgreSQL', () => {
  let proxy, user, file;

  setUpSuite(async () => {
    const server = await createServerProcess();
    proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    server.environment.DATABASE_URL = proxy.databaseUrl;
    await server.start();
    user = await server.addUser();
    file = await user.createFile('prices.csv');
  });

  it.each([
    ['the health check', () => user.http.get('/health')],
    ['an upload', () => user.sendUpload({})],
  ])('fails %s with 503', async (_description, sendRequest) => {
    proxy.dropConnections();

    expect(await sendRequest()).toMatchObject({
      status: 503,
      data: { message: expect.stringContaining('database') },
    });
  });

  it('does not stop the jobs that start after it', async () => {
    proxy.dropConnections();
    await user.http.get('/health');
    await proxy.acceptConnections();

    const job = await convertFile(user, file.id);

    expect(job.status).toBe('done');
  });
});

describe.runIf(shouldRunWith('bwrap', '--dev-bind', '/', '/', 'true'))(
  'on a disk of 4 MiB that fills up during an upload',
  () => {
    const content = randomBytes(3 * MIB);
    const [firstRevision, secondRevision] = [randomUUID(), randomUUID()];
    const headers = {
      'Tus-Resumable': TUS_VERSION,
      'Content-Type': TUS_CONTENT_TYPE,
      'Upload-Offset': 0,
    };
    let user, firstResponse;

    setUpSuite(async () => {
      const server = await createServerProcess();
      await server.start([
        ...['bwrap', '--die-with-parent', '--dev-bind', '/', '/'],
        ...['--size', String(4 * MIB), '--tmpfs', server.environment.DATA_DIRECTORY],
      ]);
      user = await server.addUser();
      // Both uploads are created while there is space, so that they pass the initial check.
      for (const revision of [firstRevision, secondRevision])
        await user.sendUpload({
          name: 'refused.bin',
          revision,
          content: '',
          sizeBytes: content.length,
        });
      await user.createFile('stored.bin', { content });

      firstResponse = await user.http.patch(`/uploads/${firstRevision}`, content, { headers });
    });

    it('answers with storage_full', () => {
      expect(firstResponse).toMatchObject({ status: 507, data: { code: 'storage_full' } });
    });

    it('lists no partial file', async () => {
      expect(await user.listNames()).not.toContain('refused.bin');
    });

    it('frees the space of the failed upload for the next one', async () => {
      expect(await user.createFile('small.bin')).toMatchObject({ name: 'small.bin' });
    });

    it('answers the next request on the connection of the failed upload', async () => {
      const { host, hostname, port } = new URL(user.serverUrl);
      const socket = connect(Number(port), hostname);
      const fields = {
        ...headers,
        host,
        authorization: `Bearer ${user.token}`,
        'content-length': content.length,
      };
      const fieldLines = Object.entries(fields).map(([name, value]) => `${name}: ${value}\r\n`);
      socket.write(`PATCH /uploads/${secondRevision} HTTP/1.1\r\n${fieldLines.join('')}\r\n`);
      socket.write(content.subarray(0, 2 * MIB));
      await once(socket, 'readable');

      socket.write(content.subarray(2 * MIB));
      socket.write(`GET /health HTTP/1.1\r\nhost: ${host}\r\nconnection: close\r\n\r\n`);

      expect((await text(socket)).match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(['507', '200']);
    });
  },
);
