import { hash } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import {
  createSyncedPair,
  isTransferRequest,
  TestSyncTask,
} from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { describe, expect, it } from 'vitest';

const HOUR_MS = 3_600_000;
const NOTES = { 'notes.txt': 'original' };

const server = await setUpTestServer();
const user = await createTestUser(server);

describe('lost access', () => {
  it('stops with an error when the directory lists as empty without permission', async () => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    phone.platform.directoryAccess.hasStoragePermission = false;

    await local.runSync();

    expect(local.state.status).toBe('error');
    expect(await remote.readFiles()).toEqual(NOTES);
  });

  it('deletes nothing when an empty directory is chosen in place of a lost one', async () => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    const { directoryAccess } = phone.platform;

    await phone.session.folderSync.replaceDirectory(
      local.id,
      await directoryAccess.grantDirectory('Other'),
    );
    await local.runSync();

    expect(await remote.readFiles()).toEqual(NOTES);
    expect(directoryAccess.storage.readText('Other/notes.txt')).toBe('original');
  });

  it('neither deletes nor uploads a file that its owner moved out of a shared folder', async () => {
    const owner = await createTestUser(server);
    const folder = await owner.createFolder('Shared');
    const file = await owner.createFile('notes.txt', { parentId: folder.id, content: 'original' });
    await owner.grantRole(folder.id, user, 'editor');
    const local = new TestSyncTask(await createSignedInPhone(user));
    await local.addTask(folder);
    await local.runSync();

    await owner.http.post('/files/move', { fileIds: [file.id], destinationId: owner.rootFolderId });
    await local.runSync();

    expect(local.readFiles()).toEqual(NOTES);
    expect(await owner.listNames(folder.id)).toEqual([]);
  });

  it('keeps the local files when the remote folder answers 404', async () => {
    const { local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    await user.trashEntry(remote.folder.id);

    await local.runSync();

    expect(local.state.error.message).toMatch('The folder on your server was deleted');
    expect(local.readFiles()).toEqual(NOTES);
  });
});

describe.each(['local', 'remote'])('when 16 of 20 %s files disappear', (side) => {
  const paths = Array.from(
    { length: 20 },
    (_, index) => `${index < 16 ? 'old' : 'new'}/${index}.txt`,
  );
  const files = Object.fromEntries(paths.map((path) => [path, path]));

  async function createPausedPair() {
    const pair = await createSyncedPair(user, { localFiles: files });
    await pair[side].deleteEntry('old');
    await pair.local.runSync();
    return { ...pair, otherSide: side === 'local' ? pair.remote : pair.local };
  }

  it('pauses and deletes nothing', async () => {
    const { local, otherSide } = await createPausedPair();

    expect(local.state).toMatchObject({ status: 'paused', deletionRequest: { totalCount: 20 } });
    expect(await otherSide.listPaths()).toEqual(expect.arrayContaining(paths));
  });

  it('deletes them on the other side after Delete', async () => {
    const { phone, local, otherSide } = await createPausedPair();

    await phone.session.folderSync.answerDeletionRequest(local.id, 'delete');
    await local.runSync();

    expect(await otherSide.listPaths()).toEqual(['new', ...paths.slice(16)]);
  });

  it('copies them back after Restore', async () => {
    const pair = await createPausedPair();

    await pair.phone.session.folderSync.answerDeletionRequest(pair.local.id, 'restore');
    await pair.local.runSync();

    expect(await pair[side].readFiles()).toEqual(files);
  });

  it('asks again when more files are gone than the user approved', async () => {
    const pair = await createPausedPair();
    await pair[side].deleteEntry('new');

    await pair.phone.session.folderSync.answerDeletionRequest(pair.local.id, 'delete');
    await pair.local.runSync();

    expect(pair.local.state.status).toBe('paused');
  });
});

describe('change detection', () => {
  it('downloads all files of a folder that is moved into the remote folder', async () => {
    const trip = await user.createFolder('Trip');
    const day = await user.createFolder('Day 1', trip.id);
    await user.createFile('route.txt', { parentId: day.id, content: 'north' });
    const { local, remote } = await createSyncedPair(user);

    await user.http.post('/files/move', { fileIds: [trip.id], destinationId: remote.folder.id });
    await local.runSync();

    expect(local.readFiles()).toEqual({ 'Trip/Day 1/route.txt': 'north' });
  });

  it('treats equal bytes with no previous state as in sync', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    local.writeFiles(NOTES);
    await remote.writeFiles(NOTES);

    await local.runSync();

    expect(phone.proxy.requests.filter(isTransferRequest)).toEqual([]);
    expect(local.state).toMatchObject({ status: 'idle', pendingCount: 0, conflictCount: 0 });
  });

  it('rehashes and transfers nothing when modification times shift by 4 hours', async () => {
    const { phone, local } = await createSyncedPair(user, { localFiles: NOTES });
    const { directoryAccess } = phone.platform;
    const { modifiedAtMs } = directoryAccess.storage.findEntry('Notes/notes.txt');
    directoryAccess.storage.writeFile('Notes/notes.txt', 'original', modifiedAtMs + 4 * HOUR_MS);
    const readPaths = [];
    directoryAccess.beforeOperation = (name, path) => name === 'getFileUri' && readPaths.push(path);

    await local.runSync();

    expect(readPaths).toEqual(['notes.txt']);
    expect(phone.proxy.requests.filter(isTransferRequest)).toEqual([]);
  });

  it('stores only the final content of a file that grows during its upload', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    const { directoryAccess, clock } = phone.platform;
    local.writeFiles({ 'video.bin': 'start' });
    const unsubscribe = phone.session.transferQueue.progressStore.subscribe(() => {
      unsubscribe();
      directoryAccess.storage.writeFile('Notes/video.bin', 'start and end');
    });
    await local.runSync();

    clock.advanceTime(5000);
    await waitUntil(() => local.state.syncedTreeVersion);

    const { id } = await remote.getEntry('video.bin');
    const { data } = await user.http.get(`/files/${id}/versions`);
    expect(data.versions).toMatchObject([{ sha256: hash('sha256', 'start and end') }]);
  });

  it('does not upload a file that was modified within the stability window', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    const { directoryAccess, clock } = phone.platform;
    const nowMs = clock.getTime();
    clock.getTime = () => nowMs;
    directoryAccess.storage.writeFile('Notes/video.bin', 'start', nowMs - 1000);

    await local.runSync();

    expect(await remote.readFiles()).toEqual({});
  });

  it('ignores temporary files', async () => {
    const { local, remote } = await createSyncedPair(user, {
      localFiles: { '.pending-1.mp4': 'partial', ...NOTES },
    });

    expect(await remote.readFiles()).toEqual(NOTES);
    expect(local.state).toMatchObject({ pendingCount: 0, skippedCount: 0 });
  });

  it('ignores a remote "._" file, which iOS does not list', async () => {
    const remoteFiles = { '._notes.txt': 'metadata', ...NOTES };
    const { local, remote } = await createSyncedPair(user, { remoteFiles });

    await local.runSync();

    expect(await remote.readFiles()).toEqual(remoteFiles);
    expect(local.state).toMatchObject({ pendingCount: 0, skippedCount: 0 });
  });
});

describe('concurrent changes', () => {
  it.each([-24, 24])('keeps both edits when the clock is %d hours off', async (offsetHours) => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    const phoneTimeMs = Date.now() + offsetHours * HOUR_MS;
    phone.platform.clock.setTime(phoneTimeMs);
    phone.platform.directoryAccess.storage.writeFile(
      'Notes/notes.txt',
      'phone',
      phoneTimeMs - 5000,
    );
    await remote.writeFiles({ 'notes.txt': 'server' });

    await local.runSync();

    const conflictName = `notes (conflict ${new Date(phoneTimeMs).toLocaleDateString('sv')}).txt`;
    expect(local.readFiles()).toEqual({ 'notes.txt': 'server', [conflictName]: 'phone' });
    expect(await remote.readFiles()).toEqual(local.readFiles());
  });

  it.each([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('keeps a %s edit of a file that the %s side deleted', async (editingSide, deletingSide) => {
    const pair = await createSyncedPair(user, { localFiles: NOTES });
    await pair[editingSide].writeFiles({ 'notes.txt': 'edited' });
    await pair[deletingSide].deleteEntry('notes.txt');

    await pair.local.runSync();

    expect(pair.local.readFiles()).toEqual({ 'notes.txt': 'edited' });
    expect(await pair.remote.readFiles()).toEqual({ 'notes.txt': 'edited' });
  });

  it.each(['importFile', 'renameEntry'])(
    'keeps an edit that is saved just before %s of a download',
    async (operationName) => {
      const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
      const { directoryAccess } = phone.platform;
      await remote.writeFiles({ 'notes.txt': 'server' });
      directoryAccess.beforeOperation = (name) => {
        if (name !== operationName) return;
        directoryAccess.beforeOperation = null;
        local.writeFiles({ 'notes.txt': 'phone' });
      };

      await local.runSync();

      expect(Object.values(await remote.readFiles()).sort()).toEqual(['phone', 'server']);
    },
  );

  it('keeps an edit that changed neither the size nor the modification time', async () => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    const { storage } = phone.platform.directoryAccess;
    storage.writeFile(
      'Notes/notes.txt',
      'ORIGINAL',
      storage.findEntry('Notes/notes.txt').modifiedAtMs,
    );
    await remote.deleteEntry('notes.txt');

    await local.runSync();

    expect(await remote.readFiles()).toEqual({ 'notes.txt': 'ORIGINAL' });
  });
});
