import { makeAvailableOffline, readOfflineText } from '@hayloft/dev/testing/offlineCopies';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone, createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it, vi } from 'vitest';

const server = await setUpTestServer();
let user, file, phone;

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  user = await createTestUser(server);
  file = await user.createFile('a.bin', { content: 'private' });
  phone = await createSignedInPhone(user);
});

function listAccountKeys() {
  return [...phone.platform.keyValueStorage.items.keys()].filter((key) => key.includes(user.id));
}

function rejectCalls(adapterName, methodName) {
  vi.spyOn(phone.platform[adapterName], methodName).mockRejectedValue(
    new Error(`${adapterName}.${methodName} failed`),
  );
}

function fillStorage() {
  phone.platform.fileSystem.isFull = true;
  rejectCalls('keyValueStorage', 'setItems');
  rejectCalls('secureStorage', 'setItem');
}

describe('a phone with no free space', () => {
  it('launches and opens its offline files', async () => {
    await makeAvailableOffline(phone, file);
    fillStorage();
    const { fileSystem } = phone.platform;
    const createDirectory = fileSystem.createDirectory.bind(fileSystem);
    const stagingUri = phone.session.directories.staging;
    fileSystem.createDirectory = (uri) =>
      uri === stagingUri ? Promise.reject(new Error('No space left')) : createDirectory(uri);

    await phone.relaunchApp();

    expect(await readOfflineText(phone, file)).toBe('private');
  });

  it('sends all its queued writes', async () => {
    phone.disconnectNetwork();
    await phone.session.entryCommands.renameEntry(file, 'b.bin');
    await phone.session.entryCommands.renameEntry(file, 'c.bin');
    fillStorage();

    phone.reconnectNetwork();
    await phone.session.connection.checkConnection();
    await phone.session.writeQueue.sendWrites();

    expect(await user.listNames()).toEqual(['c.bin']);
  });

  it('signs out and deletes its offline files', async () => {
    await makeAvailableOffline(phone, file);
    fillStorage();

    await phone.dependencies.auth.signOut();

    expect([...phone.platform.fileSystem.files.keys()]).toEqual([]);
  });

  it('stores offline files once space is freed after the first sign-in', async () => {
    const fullPhone = await createTestPhone(server.url);
    fullPhone.platform.fileSystem.isFull = true;
    await fullPhone.signIn(user);
    await fullPhone.session.offlineIndex.waitUntilIdle();
    fullPhone.platform.fileSystem.isFull = false;

    await makeAvailableOffline(fullPhone, file);

    expect(await readOfflineText(fullPhone, file)).toBe('private');
  });
});

it('launches when the photo library fails', async () => {
  rejectCalls('photoLibrary', 'getPermission');

  await phone.relaunchApp();

  expect(phone.session.account.id).toBe(user.id);
});

it('returns to sign-in when a new server address cannot be stored', async () => {
  const { auth } = phone.dependencies;
  const currentServer = await auth.connectToCurrentServer(server.url);
  rejectCalls('secureStorage', 'setItem');

  await expect(auth.changeServerAddress(currentServer, TEST_PASSWORD)).rejects.toThrow('failed');

  expect(phone.authState).toMatchObject({ session: null, expiry: { account: { id: user.id } } });
});

it('withdraws the drive from the file browser when a launch finds no token', async () => {
  await phone.terminateApp();
  phone.platform.secureStorage.items.clear();

  await phone.relaunchApp();

  expect(phone.platform.fileProvider.credentials).toBeNull();
});

describe('signing out', () => {
  it("deletes the database when a service's cleanup fails", async () => {
    phone.session.lifetime.addCleanup(() => Promise.reject(new Error('Cleanup failed')));

    await phone.dependencies.auth.signOut();

    expect(phone.platform.sqlite.databases.size).toBe(0);
  });

  it.each([
    ['fileProvider', 'evictCopies'],
    ['fileProvider', 'signalChange'],
    ['systemNotifications', 'cancelAllNotifications'],
    ['imageCache', 'clearImages'],
  ])('allows another sign-in when %s.%s fails', async (adapterName, methodName) => {
    rejectCalls(adapterName, methodName);
    await phone.dependencies.auth.signOut();

    await phone.signIn(user);

    expect(phone.session.account.id).toBe(user.id);
  });

  it('stores nothing that a screen changes afterwards', async () => {
    const { recentFiles } = phone.session;
    await phone.dependencies.auth.signOut();

    await recentFiles.recordOpening(file.id);

    expect(listAccountKeys()).toEqual([]);
  });

  it('dismisses a toast that names a file', async () => {
    const { auth, toastStore } = phone.dependencies;
    toastStore.setState({ toast: { message: 'Deleted “a.bin”' } });

    await auth.signOut();

    expect(toastStore.getState().toast).toBeNull();
  });
});
