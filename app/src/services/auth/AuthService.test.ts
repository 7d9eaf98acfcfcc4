import { startFaultProxy } from '@hayloft/dev/testing/faultProxy';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import {
  listCachedNames,
  makeAvailableOffline,
  readOfflineText,
} from '@hayloft/dev/testing/offlineCopies';
import { expireSession, listPhoneSessions, removePhone } from '@hayloft/dev/testing/phoneSessions';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import axios, { AxiosError } from 'axios';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { clearCache } from '../settings/cacheStorage';

const server = await setUpTestServer();
let user, phone, folder, file;

beforeEach(async () => {
  user = await createTestUser(server);
  folder = await user.createFolder('a');
  file = await user.createFile('secret.bin', { parentId: folder.id, content: 'private' });
  phone = await createSignedInPhone(user);
  await makeAvailableOffline(phone, file);
});

async function addDeviceWideData() {
  await phone.session.passcodeLock.setPasscode('1234');
  await phone.platform.imageCache.addImage('thumbnail', 10);
  await phone.platform.systemNotifications.requestPermission();
  await phone.platform.systemNotifications.showNotification({
    id: '1',
    title: file.name,
    body: '',
  });
}

it('keeps offline files and queued writes through a TLS error, a 401 and Clear cache', async () => {
  const tlsFailure = vi
    .spyOn(axios, 'request')
    .mockRejectedValue(new AxiosError('self-signed certificate'));
  await phone.session.entryCommands.renameEntry(folder, 'renamed');
  await phone.session.writeQueue.sendWrites();
  await phone.terminateApp();
  tlsFailure.mockRestore();
  await expireSession(phone, server.context.pool);
  phone.proxy.setFaults(({ method }) => method === 'PATCH' && 'hang');
  await phone.signIn(user);
  phone.disconnectNetwork();

  await clearCache(phone.session);
  await phone.relaunchApp();

  expect(await readOfflineText(phone, file)).toBe('private');
  expect(await listCachedNames(phone, folder.id)).toEqual(['secret.bin']);
  expect(phone.session.writeQueue.getOperations()).toMatchObject([{ name: 'renamed' }]);
});

describe('signing out', () => {
  beforeEach(addDeviceWideData);

  it('leaves nothing of the account on the phone', async () => {
    await phone.dependencies.auth.signOut();

    expect(await phone.listStoredItems()).toEqual([]);
  });

  it('revokes the token', async () => {
    await phone.dependencies.auth.signOut();

    await expect.poll(() => listPhoneSessions(user), { timeout: 20_000 }).toEqual([]);
  });

  it('revokes the token at the next launch when the server was unreachable', async () => {
    phone.disconnectNetwork();
    await phone.dependencies.auth.signOut();
    await waitUntil(() => phone.platform.secureStorage.items.size > 0);
    phone.reconnectNetwork();

    await phone.relaunchApp();

    await expect.poll(() => listPhoneSessions(user), { timeout: 20_000 }).toEqual([]);
  });

  it('stops a running download', async () => {
    phone.proxy.setFaults(({ path }) => path.includes('/content') && 'hang');
    await phone.session.offlineFiles.pinEntries([await user.createFile('large.bin')]);
    const { progressStore } = phone.session.transferQueue;
    await waitUntil(() => Object.keys(progressStore.getState()).length > 0);

    await phone.dependencies.auth.signOut();

    expect(progressStore.getState()).toEqual({});
  });

  it('leaves nothing when a 401 arrives meanwhile', async () => {
    const { keyValueStorage } = phone.platform;
    const { api, notificationInbox } = phone.session;
    await user.http.post('/auth/logout', {}, { headers: api.getAuthHeaders() });
    vi.spyOn(keyValueStorage, 'setItems').mockImplementationOnce(() =>
      notificationInbox.refreshInbox(),
    );

    await phone.dependencies.auth.signOut();
    // Waits for the handling of the 401, which is queued behind the first call.
    await phone.dependencies.auth.signOut();

    expect(phone.authState.expiry).toBeNull();
    expect(await phone.listStoredItems()).toEqual([]);
  });

  it('is finished by the next launch when it was interrupted', async () => {
    vi.spyOn(phone.platform.sqlite, 'deleteDatabase').mockRejectedValueOnce(
      new Error('Terminated'),
    );
    await expect(phone.dependencies.auth.signOut()).rejects.toThrow('Terminated');

    await phone.relaunchApp();

    expect(await phone.listStoredItems()).toEqual([]);
  });
});

describe('when the device is removed', () => {
  beforeEach(async () => {
    await addDeviceWideData();
    await phone.terminateApp();
    await removePhone(user);
  });

  it('erases the account at the first contact with the server', async () => {
    await phone.relaunchApp();

    await expect.poll(() => phone.listStoredItems(), { timeout: 20_000 }).toEqual([]);
  });

  it('clears the image cache on opening, after an erasure in the background', async () => {
    phone.platform.lifecycle.setState('background');
    await phone.relaunchApp();
    await waitUntil(() => phone.platform.secureStorage.items.size === 0);

    phone.platform.lifecycle.setState('active');

    await expect.poll(() => phone.platform.imageCache.listImageNames()).toEqual([]);
  });
});

describe('after a password change signed the phone out', () => {
  beforeEach(async () => {
    await user.http.post('/account/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'a new password',
    });
    await phone.relaunchApp();
    await waitUntil(() => phone.platform.secureStorage.items.size === 0);
  });

  it('keeps the data for the next sign-in', async () => {
    await phone.dependencies.auth.checkDeviceRemoval();

    expect(phone.platform.sqlite.databases.size).toBe(1);
  });

  it('erases the account at the next launch once the device is removed', async () => {
    await removePhone(user);

    await phone.relaunchApp();

    await expect.poll(() => phone.listStoredItems(), { timeout: 20_000 }).toEqual([]);
  });
});

it("shows another account nothing of an expired account's data", async () => {
  await addDeviceWideData();
  await expireSession(phone, server.context.pool);

  await phone.signIn(await createTestUser(server));

  const { entries } = await phone.session.offlineSearch.searchEntries({ query: '' }, { limit: 10 });
  expect(entries).toEqual([]);
  expect(await readOfflineText(phone, file)).toBeNull();
  expect(await phone.platform.imageCache.listImageNames()).toEqual([]);
});

describe('changing the server address', () => {
  let newProxy;

  beforeEach(async () => {
    newProxy = await startFaultProxy(server.url);
    addTestCleanup(() => newProxy.stop());
  });

  async function changeAddress() {
    const { auth } = phone.dependencies;
    await auth.changeServerAddress(await auth.connectToCurrentServer(newProxy.url), TEST_PASSWORD);
  }

  it('sends the writes that waited for the old address', async () => {
    phone.proxy.setFaults(() => 'reset');
    await phone.session.entryCommands.renameEntry(folder, 'renamed');

    await changeAddress();
    await phone.session.writeQueue.sendWrites();

    expect(await user.listNames()).toEqual(['renamed']);
  });

  it('keeps the offline files', async () => {
    await changeAddress();

    expect(await readOfflineText(phone, file)).toBe('private');
  });

  it('revokes the old token', async () => {
    await changeAddress();

    await expect.poll(() => listPhoneSessions(user), { timeout: 20_000 }).toHaveLength(1);
  });

  it('sends no credentials to a different server', async () => {
    newProxy.setFaults(() => ({
      status: 200,
      body: { serverId: crypto.randomUUID(), serverVersion: '3.5.0' },
    }));

    await expect(changeAddress()).rejects.toThrow('A different server answers at this address');

    expect(newProxy.requests.map(({ path, headers }) => [path, headers.authorization])).toEqual([
      ['/status', undefined],
    ]);
  });
});
