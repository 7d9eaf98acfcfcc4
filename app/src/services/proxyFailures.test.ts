import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createSyncedPair } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';

const server = await setUpTestServer();
const user = await createTestUser(server);

const createErrorPage = (status) => ({ status, body: `<h1>${status}</h1>` });

function blockRoute(phone, route, fault) {
  phone.proxy.setFaults(({ path }) => path.includes(route) && fault);
}

it.each([403, 502])('stays online when a proxy answers %d for one route', async (status) => {
  const phone = await createSignedInPhone(user);
  blockRoute(phone, '/notifications', createErrorPage(status));

  await phone.session.notificationInbox.refreshInbox();

  expect(phone.session.connection.isOnline).toBe(true);
});

it('stays online when a proxy resets one route for the second time', async () => {
  const phone = await createSignedInPhone(user);
  const { connection, notificationInbox } = phone.session;
  blockRoute(phone, '/notifications', 'reset');
  await notificationInbox.refreshInbox();
  await connection.checkConnection();

  await notificationInbox.refreshInbox();

  expect(connection.isOnline).toBe(true);
});

it.each([200, 502])('goes offline when a proxy answers %d for every route', async (status) => {
  const phone = await createSignedInPhone(user);
  phone.proxy.setFaults(() => createErrorPage(status));

  await phone.session.notificationInbox.refreshInbox();

  expect(phone.session.connection.isOnline).toBe(false);
});

it('syncs the other files when a proxy blocks the route of a move', async () => {
  const { phone, local, remote } = await createSyncedPair(user, { localFiles: { 'a.txt': 'a' } });
  blockRoute(phone, '/relocate', createErrorPage(403));
  local.moveEntry('a.txt', 'moved.txt');
  local.writeFiles({ 'b.txt': 'b' });

  await local.runSync();

  expect(await remote.listPaths()).toEqual(['a.txt', 'b.txt']);
});
