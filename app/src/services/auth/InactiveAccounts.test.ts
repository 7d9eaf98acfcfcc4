import { makeAvailableOffline, readOfflineText } from '@hayloft/dev/testing/offlineCopies';
import { expireSession, removePhone } from '@hayloft/dev/testing/phoneSessions';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { TestSyncTask } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const otherUser = await createTestUser(server);
let user, file, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  file = await user.createFile('secret.bin', { content: 'private' });
  phone = await createSignedInPhone(user);
  await makeAvailableOffline(phone, file);
  phone.disconnectNetwork();
});

async function switchAccount(nextUser) {
  await expireSession(phone, server.context.pool);
  await phone.signIn(nextUser);
}

async function switchAccountAndReturn() {
  await switchAccount(otherUser);
  await phone.dependencies.auth.signOut();
  await phone.signIn(user);
}

function addUpload() {
  const pickedFile = phone.platform.documentPicker.addFile('unsent.bin', 'unsent');
  return phone.session.userTransfers.addUpload(pickedFile, { parentId: user.rootFolderId });
}

async function listItemsOfUser() {
  return (await phone.listStoredItems()).filter((name) => name.includes(user.id));
}

describe('an account that signs in again after another one', () => {
  it('sends its queued write', async () => {
    await phone.session.entryCommands.renameEntry(file, 'renamed.bin');

    await switchAccountAndReturn();
    await phone.session.writeQueue.sendWrites();

    expect(await user.listNames()).toEqual(['renamed.bin']);
  });

  it('finishes its upload', async () => {
    await addUpload();

    await switchAccountAndReturn();
    await phone.session.userTransfers.waitUntilIdle();

    expect(await user.listNames()).toEqual(['secret.bin', 'unsent.bin']);
  });

  it('still has its offline file', async () => {
    await switchAccount(otherUser);
    await phone.dependencies.auth.signOut();
    phone.proxy.setFaults(({ path }) => path.startsWith('/files/') && 'hang');

    await phone.signIn(user);

    expect(await readOfflineText(phone, file)).toBe('private');
  });

  it('continues its sync task', async () => {
    const task = new TestSyncTask(phone);
    const folder = await user.createFolder('Notes');
    await task.addTask(folder);
    task.writeFiles({ 'notes.txt': 'unsent' });

    await switchAccountAndReturn();
    await task.runSync();

    expect(await user.listNames(folder.id)).toEqual(['notes.txt']);
  });

  it('continues its photo backup', async () => {
    const folder = await user.createFolder('Photos');
    phone.platform.photoLibrary.addAsset({ name: 'IMG_0001.jpg' });
    phone.session.photoBackup.updateSettings({ destFolderId: folder.id, byYear: false });
    await phone.session.photoBackup.requestPermission();
    await phone.session.photoBackup.runNow();

    await switchAccountAndReturn();
    await phone.session.photoBackup.runNow();

    expect(await user.listNames(folder.id)).toEqual(['IMG_0001.jpg']);
  });
});

describe('an inactive account', () => {
  beforeEach(async () => {
    await addUpload();
    await switchAccount(otherUser);
  });

  it('keeps its upload while the device is not removed', async () => {
    await phone.dependencies.auth.checkDeviceRemoval();

    expect(await listItemsOfUser()).toContainEqual(expect.stringContaining('/uploads/'));
  });

  describe('whose owner has removed the device', () => {
    beforeEach(() => removePhone(user));

    it.each([
      ['launches', () => phone.relaunchApp()],
      ['is reopened', () => phone.reopenApp()],
      [
        'is reopened signed out',
        () => phone.dependencies.auth.signOut().then(() => phone.reopenApp()),
      ],
    ])('is erased when the app %s', async (_description, openApp) => {
      await openApp();

      await expect.poll(listItemsOfUser, { timeout: 20_000 }).toEqual([]);
    });

    it('leaves the current account signed in', async () => {
      await phone.dependencies.auth.checkDeviceRemoval();

      await phone.relaunchApp();

      expect(phone.session.account.id).toBe(otherUser.id);
    });
  });
});
