import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { MIB } from '@hayloft/contract/limits';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { startDatabaseProxy } from './support/databaseProxy';
import { shouldRunWith } from './support/programs';
import { createServerProcess } from './support/ServerProcess';

let user;

describe('while PostgreSQL is down', () => {
  let proxy, file;

  beforeEach(async () => {
    const server = await createServerProcess();
    proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    server.environment.DATABASE_URL = proxy.databaseUrl;
    await server.start();
    user = await server.addUser();
    file = await user.createFile('empty.docx', { content: readFixture('invalid/empty.docx') });
    proxy.dropConnections();
  });

  it('answers requests and the health check with 503', async () => {
    const responses = [await user.http.get('/health'), await user.sendUpload({})];

    for (const response of responses) {
      expect(response).toMatchObject({
        status: 503,
        data: { message: expect.stringContaining('database') },
      });
    }
  });

  it('runs requests and jobs again once it is back', async () => {
    await user.http.get('/health');
    await proxy.acceptConnections();

    const { data: job } = await user.http.post('/convert', { fileId: file.id });

    const error = await waitUntil(async () => (await user.http.get(`/jobs/${job.id}`)).data.error);
    expect(error).toContain('empty');
  });
});

describe.runIf(shouldRunWith('bwrap', '--dev-bind', '/', '/', 'true'))(
  'on a disk of 4 MiB that fills up during an upload',
  () => {
    const content = randomBytes(3 * MIB);
    const revision = randomUUID();
    const headers = {
      'Tus-Resumable': TUS_VERSION,
      'Content-Type': TUS_CONTENT_TYPE,
      'Upload-Offset': 0,
    };
    const sendContent = () => user.http.patch(`/uploads/${revision}`, content, { headers });

    beforeEach(async () => {
      const server = await createServerProcess();
      await server.start([
        ...['bwrap', '--die-with-parent', '--dev-bind', '/', '/'],
        ...['--size', String(4 * MIB), '--tmpfs', server.environment.DATA_DIRECTORY],
      ]);
      user = await server.addUser();
      await user.sendUpload({
        name: 'refused.bin',
        revision,
        content: '',
        sizeBytes: content.length,
      });
      await user.createFile('stored.bin', { content });
    });

    it('answers with storage_full, and lists no partial file', async () => {
      expect(await sendContent()).toMatchObject({ status: 507, data: { code: 'storage_full' } });
      expect(await user.listNames()).toEqual(['stored.bin']);
    });

    it('frees the space of the failed upload for the next one', async () => {
      await sendContent();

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
      socket.write(`PATCH /uploads/${revision} HTTP/1.1\r\n${fieldLines.join('')}\r\n`);
      socket.write(content.subarray(0, 2 * MIB));
      await once(socket, 'readable');

      socket.write(content.subarray(2 * MIB));
      socket.write(`GET /health HTTP/1.1\r\nhost: ${host}\r\nconnection: close\r\n\r\n`);

      expect((await text(socket)).match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(['507', '200']);
    });
  },
);
