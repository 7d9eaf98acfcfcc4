import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSyncedPair, isTransferRequest } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

const NOTES = { 'notes.txt': 'original' };
const TRIP = { 'trip/day 1/route.txt': 'north', 'trip/costs.txt': '120' };
const CONFLICT_NAME = /^notes \(conflict \d{4}-\d\d-\d\d\)\.txt$/;

const server = await setUpTestServer();
const user = await createTestUser(server);

describe('two_way', () => {
  it('merges both sides on the first run', async () => {
    const { local, remote } = await createSyncedPair(user, {
      localFiles: TRIP,
      remoteFiles: { 'empty.txt': '' },
    });

    expect(local.readFiles()).toEqual({ ...TRIP, 'empty.txt': '' });
    expect(await remote.readFiles()).toEqual(local.readFiles());
  });

  async function syncDirectoryDeletion() {
    const pair = await createSyncedPair(user, { localFiles: TRIP });
    const folder = await pair.remote.getEntry('trip');
    pair.local.deleteEntry('trip');
    await pair.local.runSync();
    return { ...pair, folder };
  }

  it('removes a deleted directory from the remote folder', async () => {
    const { remote } = await syncDirectoryDeletion();

    expect(await remote.listPaths()).toEqual([]);
  });

  it('downloads a deleted directory with its contents when it is restored from the trash', async () => {
    const { local, folder } = await syncDirectoryDeletion();
    await user.http.post('/files/restore', { fileIds: [folder.id] });

    await local.runSync();

    expect(local.readFiles()).toEqual(TRIP);
  });

  it.each([
    ['local', 'trip/costs.txt', 'archive/2026.txt'],
    ['remote', 'trip/costs.txt', 'archive/2026.txt'],
    ['local', 'trip', 'journey'],
    ['remote', 'trip', 'journey'],
  ])('transfers no bytes for a %s move of %s to %s', async (side, sourcePath, targetPath) => {
    const pair = await createSyncedPair(user, { localFiles: TRIP });
    const { id } = await pair.remote.getEntry(sourcePath);
    await pair[side].moveEntry(sourcePath, targetPath);

    await pair.local.runSync();

    expect(await pair.remote.getEntry(targetPath)).toMatchObject({ id });
    expect(pair.local.listPaths()).toEqual(await pair.remote.listPaths());
    expect(pair.phone.proxy.requests.filter(isTransferRequest)).toEqual([]);
  });

  const conflictingFiles = { localFiles: NOTES, remoteFiles: { 'notes.txt': 'server' } };

  it('lists a conflict by the path of its copy', async () => {
    const { local } = await createSyncedPair(user, conflictingFiles);

    expect((await local.getIssues()).conflictPaths).toEqual([expect.stringMatching(CONFLICT_NAME)]);
  });

  it('ends a conflict when its copy is deleted', async () => {
    const { local } = await createSyncedPair(user, conflictingFiles);
    const [conflictPath] = (await local.getIssues()).conflictPaths;
    local.deleteEntry(conflictPath);

    await local.runSync();

    expect(local.state.conflictCount).toBe(0);
  });

  it.each(['local', 'remote'])('repeats a %s swap of two names', async (side) => {
    const pair = await createSyncedPair(user, { localFiles: { 'a.txt': 'one', 'b.txt': 'three' } });
    await pair[side].moveEntry('a.txt', 'temporary.txt');
    await pair[side].moveEntry('b.txt', 'a.txt');
    await pair[side].moveEntry('temporary.txt', 'b.txt');

    await pair.local.runSync();

    expect(pair.local.readFiles()).toEqual({ 'a.txt': 'three', 'b.txt': 'one' });
    expect(await pair.remote.readFiles()).toEqual(pair.local.readFiles());
  });
});

describe('upload', () => {
  const setup = { direction: 'upload', localFiles: NOTES };

  it('deletes nothing on the server', async () => {
    const { local, remote } = await createSyncedPair(user, setup);
    local.deleteEntry('notes.txt');

    await local.runSync();

    expect(await remote.readFiles()).toEqual(NOTES);
  });

  it('keeps both edits on the server, and leaves the phone as it is', async () => {
    const { local, remote } = await createSyncedPair(user, setup);
    local.writeFiles({ 'notes.txt': 'phone' });
    await remote.writeFiles({ 'notes.txt': 'server' });

    await local.runSync();

    expect(Object.entries(await remote.readFiles())).toEqual([
      [expect.stringMatching(CONFLICT_NAME), 'phone'],
      ['notes.txt', 'server'],
    ]);
    expect(local.readFiles()).toEqual({ 'notes.txt': 'phone' });
  });
});

describe('download', () => {
  it('never changes the server', async () => {
    const { local, remote } = await createSyncedPair(user, {
      direction: 'download',
      remoteFiles: { ...NOTES, ...TRIP },
    });
    const { treeVersion } = await user.getEntry(remote.folder.id);
    local.writeFiles({ 'notes.txt': 'phone', 'new/list.txt': 'oats' });
    local.deleteEntry('trip');

    await local.runSync();

    expect(await user.getEntry(remote.folder.id)).toMatchObject({ treeVersion });
    expect(local.readFiles()).toEqual({ ...TRIP, 'notes.txt': 'phone', 'new/list.txt': 'oats' });
  });

  it('keeps a local edit as a conflict copy when the server has a new version', async () => {
    const { local, remote } = await createSyncedPair(user, {
      direction: 'download',
      remoteFiles: NOTES,
    });
    local.writeFiles({ 'notes.txt': 'phone' });
    await remote.writeFiles({ 'notes.txt': 'server' });

    await local.runSync();

    expect(Object.entries(local.readFiles()).sort()).toEqual([
      [expect.stringMatching(CONFLICT_NAME), 'phone'],
      ['notes.txt', 'server'],
    ]);
  });
});
