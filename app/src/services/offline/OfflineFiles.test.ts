import {
  listCachedNames,
  makeAvailableOffline,
  readOfflineText,
} from '@hayloft/dev/testing/offlineCopies';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { POLL_OPTIONS, waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { getRemoteContent } from '../transfers/remoteContent';
import { getEntryStatus } from './offlineStatus';

const SERVER_ERROR = { status: 500, body: { code: 'internal_error', message: 'Broken' } };

const server = await setUpTestServer();
let user, phone, folderA, folderB, file;

beforeEach(async () => {
  user = await createTestUser(server);
  folderA = await user.createFolder('a');
  folderB = await user.createFolder('b', folderA.id);
  file = await user.createFile('c.bin', { parentId: folderB.id, content: 'first' });
  phone = await createSignedInPhone(user);
});

const updateCopies = () => phone.session.offlineFiles.updateCopies();
const getState = (entry) => getEntryStatus(phone.session, entry.id)?.state;
const isContentRequest = ({ path }) => /^\/files\/[^/]+\/content/.test(path);
const isListingRequest = ({ path }) => /^\/folders\/[^/]+\/entries/.test(path);
const moveEntry = (entry, destinationId) =>
  user.http.post('/files/move', { fileIds: [entry.id], destinationId });

function listStoredUris() {
  const prefix = `${phone.session.directories.offline}/files/`;
  return [...phone.platform.fileSystem.files.keys()].filter((uri) => uri.startsWith(prefix));
}

it('downloads the files of a folder and its sub-folders', async () => {
  await makeAvailableOffline(phone, folderA);

  expect(await readOfflineText(phone, file)).toBe('first');
});

it('downloads a file that was chosen offline, after a relaunch and a reconnection', async () => {
  phone.disconnectNetwork();
  await makeAvailableOffline(phone, file);
  await phone.relaunchApp();

  phone.reconnectNetwork();

  expect(await waitUntil(() => readOfflineText(phone, file))).toBe('first');
});

it('keeps the pin of a folder whose creation is still queued', async () => {
  phone.disconnectNetwork();
  const folder = await phone.session.entryCommands.createFolder(folderA, 'New');
  await makeAvailableOffline(phone, folder);

  phone.reconnectNetwork();
  await waitUntil(() => phone.session.writeQueue.getOperations().length === 0);
  await updateCopies();

  expect(getState(folder)).toBe('available');
});

it('exports the copy without the server', async () => {
  await makeAvailableOffline(phone, file);
  phone.disconnectNetwork();
  const { userTransfers } = phone.session;

  await userTransfers.addDownload(getRemoteContent(file));
  await userTransfers.waitUntilIdle();

  const uri = userTransfers.getDownloadUri(userTransfers.store.getState().transfers[0]);
  expect(await phone.platform.fileSystem.readText(uri)).toBe('first');
});

it("downloads again when the phone's backup restored the database without the files", async () => {
  await makeAvailableOffline(phone, file);
  await phone.platform.fileSystem.deleteDirectory(phone.session.directories.offline);

  await phone.relaunchApp();
  await updateCopies();

  expect(await readOfflineText(phone, file)).toBe('first');
});

describe('when the phone is nearly full', () => {
  beforeEach(async () => {
    phone.platform.fileSystem.capacityBytes = 1_000_000;
    await makeAvailableOffline(phone, folderA);
  });

  it('names the cause', () => {
    expect(getState(folderA)).toBe('failed');
    expect(phone.session.offlineIndex.getRecord(file.id).error).toBe(
      'Not enough free space on this phone',
    );
  });

  it('finishes on Retry once there is space', async () => {
    phone.platform.fileSystem.capacityBytes = Infinity;

    await phone.session.offlineFiles.refreshCopies();

    expect(await waitUntil(() => readOfflineText(phone, file))).toBe('first');
  });
});

describe('with an offline folder', () => {
  beforeEach(() => makeAvailableOffline(phone, folderA));

  it('reports the folder as available', () => {
    expect(getState(folderA)).toBe('available');
  });

  it('replaces the copy when the server reports a new version', async () => {
    await user.replaceContent(file, 'second');

    phone.session.remoteChanges.emitEvent([folderB.id]);
    phone.platform.clock.advanceTime(10_000);

    await expect.poll(() => readOfflineText(phone, file), POLL_OPTIONS).toBe('second');
  });

  it('deletes the old copy once the new one is complete', async () => {
    const { revision } = await user.replaceContent(file, 'second');

    await updateCopies();

    expect(listStoredUris()).toEqual([expect.stringContaining(revision)]);
  });

  it('keeps the old copy, also across a relaunch, until the new one is complete', async () => {
    phone.proxy.requests.length = 0;
    phone.proxy.setFaults((request) => isContentRequest(request) && 'hang');
    await user.replaceContent(file, 'second');
    await phone.session.offlineFiles.refreshCopies();
    await waitUntil(() => phone.proxy.requests.some(isContentRequest));

    await phone.relaunchApp();

    expect(await readOfflineText(phone, file)).toBe('first');
  });

  it('keeps the old copy when the new one arrives corrupted', async () => {
    phone.proxy.setFaults(
      (request) => isContentRequest(request) && { status: 200, body: 'sec0nd' },
    );
    phone.accelerateClock();
    await user.replaceContent(file, 'second');

    await updateCopies();

    expect(await readOfflineText(phone, file)).toBe('first');
  });

  it('lists only the folders whose tree changed', async () => {
    await user.createFile('d.bin', { parentId: folderA.id });
    phone.proxy.requests.length = 0;

    await updateCopies();

    expect(phone.proxy.requests.filter(isListingRequest)).toMatchObject([
      { path: expect.stringContaining(folderA.id) },
    ]);
  });

  it('downloads nothing for a file that moved within it', async () => {
    await moveEntry(file, folderA.id);
    phone.proxy.requests.length = 0;

    await updateCopies();

    expect(await readOfflineText(phone, file)).toBe('first');
    expect(phone.proxy.requests.filter(isContentRequest)).toEqual([]);
  });

  it('caches the folders above its new location', async () => {
    const archive = await user.createFolder('archive');
    await moveEntry(folderA, archive.id);

    await updateCopies();

    expect(await listCachedNames(phone, archive.id)).toEqual(['a']);
  });

  it.each([
    ['the file is deleted', () => user.trashEntry(file.id)],
    ['the folder is deleted', () => user.trashEntry(folderA.id)],
    ['its sub-folder moves out', () => moveEntry(folderB, user.rootFolderId)],
    [
      'the user removes the offline folder',
      () => phone.session.offlineFiles.unpinEntries([folderA.id]),
    ],
  ])('deletes the copy when %s', async (_description, applyChange) => {
    await applyChange();

    await updateCopies();

    expect(getState(file)).toBeUndefined();
    expect(listStoredUris()).toEqual([]);
  });

  it('keeps a file that is pinned itself when the folder is removed', async () => {
    await makeAvailableOffline(phone, file);

    await phone.session.offlineFiles.unpinEntries([folderA.id]);

    expect(await readOfflineText(phone, file)).toBe('first');
  });

  it('deletes nothing when a listing fails', async () => {
    await user.createFile('d.bin', { parentId: folderB.id });
    phone.proxy.setFaults((request) => isListingRequest(request) && SERVER_ERROR);

    await updateCopies();

    expect(await readOfflineText(phone, file)).toBe('first');
  });

  it('keeps the copy of a file that moved into a sub-folder whose listing fails', async () => {
    const subFolder = await user.createFolder('d', folderB.id);
    await moveEntry(file, subFolder.id);
    phone.proxy.setFaults(
      ({ path }) => path.startsWith(`/folders/${subFolder.id}`) && SERVER_ERROR,
    );

    await updateCopies();

    expect(await readOfflineText(phone, file)).toBe('first');
  });
});

describe('when an offline folder is no longer shared', () => {
  let sharedFolder;

  beforeEach(async () => {
    const owner = await createTestUser(server);
    sharedFolder = await owner.createFolder('shared');
    const sharedFile = await owner.createFile('secret.bin', { parentId: sharedFolder.id });
    const shareId = await owner.grantRole(sharedFolder.id, user, 'viewer');
    await makeAvailableOffline(phone, await user.getEntry(sharedFolder.id));
    await waitUntil(() => readOfflineText(phone, sharedFile));
    await owner.http.delete(`/shares/${shareId}`);
  });

  it('deletes its copies', async () => {
    await updateCopies();

    expect(listStoredUris()).toEqual([]);
  });

  it('deletes its cached listing', async () => {
    await updateCopies();

    expect(await listCachedNames(phone, sharedFolder.id)).toBeNull();
  });

  it('deletes its copies even when the listing of another offline folder fails', async () => {
    phone.proxy.setFaults((request) => isListingRequest(request) && SERVER_ERROR);

    await makeAvailableOffline(phone, folderA);

    expect(listStoredUris()).toEqual([]);
  });
});

describe('on mobile data', () => {
  beforeEach(async () => {
    phone.platform.network.setType('cellular');
    await makeAvailableOffline(phone, folderA);
  });

  it('waits for Wi-Fi', () => {
    expect(getState(folderA)).toBe('waitingForWifi');
    expect(phone.proxy.requests.filter(isContentRequest)).toEqual([]);
  });

  it.each([
    ['the phone joins Wi-Fi', () => phone.platform.network.setType('wifi')],
    [
      'the user allows it',
      () => phone.session.offlineFiles.prefsStore.setState({ allowsMobileData: true }),
    ],
  ])('downloads when %s', async (_description, applyChange) => {
    applyChange();

    expect(await waitUntil(() => readOfflineText(phone, file))).toBe('first');
  });

  it('does not list a changed folder again', async () => {
    await user.replaceContent(file, 'second');
    phone.proxy.requests.length = 0;

    await updateCopies();

    expect(phone.proxy.requests.filter(isListingRequest)).toEqual([]);
  });

  describe('after Download now', () => {
    beforeEach(async () => {
      await makeAvailableOffline(phone, file);
      phone.session.offlineFiles.downloader.allowMobileDataOnce([file.id]);
      await updateCopies();
    });

    it('downloads the file', async () => {
      expect(await readOfflineText(phone, file)).toBe('first');
    });

    it('waits for Wi-Fi with a later version', async () => {
      await user.replaceContent(file, 'second');

      await updateCopies();

      expect(getState(file)).toBe('waitingForWifi');
    });
  });
});
