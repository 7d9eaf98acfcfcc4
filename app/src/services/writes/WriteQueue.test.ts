import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, file, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  file = await user.createFile('a.txt');
  phone = await createSignedInPhone(user);
});

function getWrites() {
  return phone.session.writeQueue.store.getState().writes;
}

it('sends offline writes in order after a relaunch', async () => {
  const root = await user.getEntry(user.rootFolderId);
  phone.disconnectNetwork();
  const folder = await phone.session.entryCommands.createFolder(root, 'New');
  await phone.session.entryCommands.moveEntries([file], folder.id);
  await phone.relaunchApp();

  phone.reconnectNetwork();

  await waitUntil(() => getWrites().length === 0);
  expect(await user.listNames(folder.id)).toEqual(['a.txt']);
});

it('completes a write whose reply was lost', async () => {
  phone.proxy.setFaults(() => 'dropResponse');
  await phone.session.entryCommands.trashEntries([file]);
  await phone.session.writeQueue.sendWrites();
  phone.proxy.clearFaults();

  await phone.relaunchApp();
  await phone.session.writeQueue.sendWrites();

  expect(getWrites()).toEqual([]);
});

describe('when the server refuses a write', () => {
  beforeEach(async () => {
    await user.createFile('taken.txt');
    await phone.session.entryCommands.renameEntry(file, 'taken.txt');
  });

  it("keeps the server's message", async () => {
    await phone.session.writeQueue.sendWrites();

    expect(getWrites()).toMatchObject([
      { status: 'refused', error: '“taken.txt” already exists in this folder' },
    ]);
  });

  it('sends the next write', async () => {
    await phone.session.entryCommands.renameEntry(file, 'b.txt');

    await phone.session.writeQueue.sendWrites();

    expect(await user.listNames()).toEqual(['b.txt', 'taken.txt']);
  });
});

it('keeps a write through a 401 until the account signs in again', async () => {
  await server.context.pool.query(
    "delete from sessions where user_id = $1 and device_name = 'Test phone'",
    [user.id],
  );
  await phone.session.entryCommands.renameEntry(file, 'b.txt');
  await waitUntil(() => phone.dependencies.auth.store.getState().expiry);

  await phone.signIn(user);
  await phone.session.writeQueue.sendWrites();

  expect(await user.listNames()).toEqual(['b.txt']);
});

it.each([
  ['server errors', { status: 500, body: { code: 'internal_error', message: 'Broken' } }],
  ['rejections by a proxy that blocks only its request', { status: 405, body: '<h1>405</h1>' }],
])('marks a write as failed after three %s', async (_description, fault) => {
  const isRename = ({ method }) => method === 'PATCH';
  phone.proxy.setFaults((request) => isRename(request) && fault);
  await phone.session.entryCommands.renameEntry(file, 'b.txt');

  for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
    await phone.session.writeQueue.sendWrites();
    phone.platform.clock.advanceTime(2000);
  }

  expect(getWrites()).toMatchObject([{ status: 'failed' }]);
  expect(phone.proxy.requests.filter(isRename)).toHaveLength(3);
});
