import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Agent, globalAgent } from 'node:https';
import { MAX_PASSWORD_ATTEMPTS, MIB } from '@hayloft/contract/limits';
import { fetchSignedUrl } from '@hayloft/dev/testing/previews';
import { putLink } from '@hayloft/dev/testing/sharing';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import axios from 'axios';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { startNginx } from './support/nginx';
import { shouldRunWith } from './support/programs';
import { createServerProcess } from './support/ServerProcess';
import { setUpSuite } from './support/setUpSuite';

describe.runIf(shouldRunWith('nginx', '-v'))(
  'behind nginx with TLS, a sub-path and a 1 MiB body limit',
  () => {
    let publicUrl, user;

    setUpSuite(async () => {
      const server = await createServerProcess();
      publicUrl = await startNginx(server.url);
      server.environment.PUBLIC_URL = publicUrl;
      await server.start();
      user = await signInTestUser(publicUrl, (await server.addUser()).username);
    });

    it('receives a 20 MiB upload from the app', async () => {
      const phone = await createTestPhone(publicUrl);
      await phone.dependencies.auth.signIn(publicUrl, user.username, TEST_PASSWORD);
      const folder = await user.createFolder('Uploads');
      const content = randomBytes(20 * MIB);
      const { userTransfers } = phone.session;

      await userTransfers.addUpload(phone.platform.documentPicker.addFile('a.bin', content), {
        parentId: folder.id,
      });
      await userTransfers.waitUntilIdle();

      expect(await user.listEntries(folder.id)).toMatchObject([
        { sha256: hash('sha256', content) },
      ]);
    });

    it('serves a link below the public URL', async () => {
      const file = await user.createFile('linked.txt');

      const url = await putLink(user, file.id);

      expect(url).toContain(`${publicUrl}/`);
      expect((await axios.get(url)).data).toContain('linked.txt');
    });

    it('serves a preview below the public URL', async () => {
      const file = await user.createFile('notes.txt', { content: 'Buy oats' });

      const url = await fetchSignedUrl(user, file.id);

      expect(url).toContain(`${publicUrl}/`);
      expect((await axios.get(url)).data).toContain('Buy oats');
    });

    it('opens the event socket', async () => {
      const headers = { Authorization: `Bearer ${user.token}` };
      const socket = new WebSocket(`${publicUrl}/events`, { headers, agent: globalAgent });

      const [message] = await once(socket, 'message');
      socket.terminate();

      expect(JSON.parse(message)).toEqual({ type: 'ready' });
    });

    it.runIf(process.platform === 'linux')(
      'limits wrong passwords per client, and not for all clients of the proxy',
      async () => {
        const otherClient = axios.create({
          httpsAgent: new Agent({ ca: globalAgent.options.ca, localAddress: '127.0.0.2' }),
          validateStatus: null,
        });
        const sendWrongPassword = () =>
          otherClient.post(`${publicUrl}/auth/login`, {
            username: user.username,
            password: 'wrong',
          });
        for (let index = 0; index < MAX_PASSWORD_ATTEMPTS; index++) await sendWrongPassword();

        expect((await sendWrongPassword()).status).toBe(429);
        expect((await signInTestUser(publicUrl, user.username)).id).toBe(user.id);
      },
    );
  },
);
