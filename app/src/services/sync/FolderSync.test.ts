import { randomUUID } from 'node:crypto';
import { MIB } from '@hayloft/contract/limits';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import {
  createSyncedPair,
  isTransferRequest,
  TestSyncTask,
} from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { describe, expect, it } from 'vitest';
import { TIME_SLICE_MS } from './SlotLease';

const NOTES = { 'notes.txt': 'original' };

const server = await setUpTestServer();
const user = await createTestUser(server);

async function addTasks(phone, taskCount, files) {
  const tasks = Array.from(
    { length: taskCount },
    (_, index) => new TestSyncTask(phone, `Directory ${index}`),
  );
  for (const task of tasks) {
    task.writeFiles(files);
    await task.addTask(await user.createFolder(randomUUID()));
  }
  return tasks;
}

describe('tasks', () => {
  it.each(['Notes', 'Notes/Work', 'Documents'])(
    'refuses the overlapping directory %s',
    async (path) => {
      const { phone, remote } = await createSyncedPair(user);
      await new TestSyncTask(phone, 'Documents/Scans').addTask(remote.folder);

      await expect(new TestSyncTask(phone, path).addTask(remote.folder)).rejects.toThrow(
        'overlaps',
      );
    },
  );

  it('stays paused after a relaunch', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    await phone.session.folderSync.pauseTask(local.id);
    local.writeFiles(NOTES);

    await phone.relaunchApp();
    await local.runSync();

    expect(local.state.status).toBe('paused');
    expect(await remote.listPaths()).toEqual([]);
  });

  it('releases its directory grant on sign-out', async () => {
    const { phone } = await createSyncedPair(user);

    await phone.dependencies.auth.signOut();

    expect(phone.platform.directoryAccess.grantedPaths.size).toBe(0);
  });

  it('leaves the files on both sides when it is deleted', async () => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });

    await phone.session.folderSync.deleteTask(local.id);
    await phone.relaunchApp();

    expect(phone.session.folderSync.store.getState()).toEqual({});
    expect([local.readFiles(), await remote.readFiles()]).toEqual([NOTES, NOTES]);
  });
});

describe('triggers', () => {
  it.each([
    ['a relaunch', (phone) => phone.relaunchApp()],
    ['a return to the app', (phone) => phone.reopenApp()],
    [
      'reconnecting',
      (phone) => {
        phone.disconnectNetwork();
        phone.reconnectNetwork();
      },
    ],
    ['a change event', ({ session }) => session.remoteChanges.emitEvent([])],
  ])('runs after %s', async (_name, triggerRun) => {
    const { phone, local, remote } = await createSyncedPair(user);
    await remote.writeFiles(NOTES);

    await triggerRun(phone);

    await expect.poll(() => local.readFiles(), { timeout: 20_000 }).toEqual(NOTES);
  });

  it('finishes within the background task', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    local.writeFiles(NOTES);

    await phone.session.backgroundWork.runJobs(new AbortController().signal);

    expect(await remote.readFiles()).toEqual(NOTES);
  });

  it('checks all unchanged tasks with one request', async () => {
    const { phone } = await createSyncedPair(user);
    for (const task of await addTasks(phone, 4, NOTES)) await task.runSync();
    phone.proxy.requests.length = 0;

    await phone.session.folderSync.triggers.runAllTasks();

    expect(phone.proxy.requests).toHaveLength(1);
  });

  it('lists only the folders above a change', async () => {
    const { phone, local, remote } = await createSyncedPair(user, {
      remoteFiles: { 'a/1.txt': 'one', 'b/2.txt': 'two' },
    });
    await remote.writeFiles({ 'a/1.txt': 'edited' });

    await local.runSync();

    expect(phone.proxy.requests.filter(({ path }) => path.includes('/entries'))).toHaveLength(2);
  });
});

describe('interruptions', () => {
  async function interruptUploadByLeavingWifi() {
    const pair = await createSyncedPair(user);
    pair.local.writeFiles(NOTES);
    pair.phone.proxy.setFaults((request) => {
      if (!isTransferRequest(request)) return false;
      pair.phone.platform.network.setType('cellular');
      return 'hang';
    });
    await pair.local.runSync();
    pair.phone.proxy.clearFaults();
    return pair;
  }

  it('keeps the pendingCount of a run that lost Wi-Fi across a relaunch', async () => {
    const { phone, local } = await interruptUploadByLeavingWifi();

    await phone.relaunchApp();

    expect(local.state).toMatchObject({ status: 'idle', pendingCount: 1 });
  });

  it('continues on mobile data when Wi-Fi only is turned off', async () => {
    const { phone, local, remote } = await interruptUploadByLeavingWifi();

    await phone.session.folderSync.setWifiOnly(local.id, false);
    await waitUntil(() => local.state.pendingCount === 0);

    expect(await remote.readFiles()).toEqual(NOTES);
  });

  it('does not download into the reserved space', async () => {
    const { phone, local, remote } = await createSyncedPair(user);
    await remote.writeFiles({ 'large.txt': 'content' });
    phone.platform.fileSystem.capacityBytes = 1_000_000;

    await local.runSync();

    expect((await local.getIssues()).skippedFiles).toContainEqual({
      path: 'large.txt',
      reason: 'Not enough free space on this phone',
    });
  });

  async function syncEditWithFullDisk() {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    await remote.writeFiles({ 'notes.txt': 'edited' });
    phone.platform.fileSystem.isFull = true;
    await local.runSync();
    return local;
  }

  it('keeps the old file when the disk is full', async () => {
    const local = await syncEditWithFullDisk();

    expect(local.readFiles()).toEqual(NOTES);
  });

  it('names the cause when the disk is full', async () => {
    const local = await syncEditWithFullDisk();

    expect((await local.getIssues()).skippedFiles[0].reason).toMatch('free space');
  });

  it.each([
    ['renameEntry', 'notes.txt'],
    ['renameEntry', '.hayloft-incoming-'],
    ['deleteEntry', '.hayloft-displaced-'],
  ])('completes a replacement that ended before %s of %s', async (operationName, pathPrefix) => {
    const { phone, local, remote } = await createSyncedPair(user, { localFiles: NOTES });
    const { directoryAccess } = phone.platform;
    await remote.writeFiles({ 'notes.txt': 'edited' });
    directoryAccess.beforeOperation = (name, path) => {
      if (name === operationName && path.startsWith(pathPrefix))
        directoryAccess.hasStoragePermission = false;
    };
    await local.runSync();
    expect(local.state.pendingCount).toBe(1);
    Object.assign(directoryAccess, { beforeOperation: null, hasStoragePermission: true });

    await local.runSync();

    expect(local.readFiles()).toEqual({ 'notes.txt': 'edited' });
  });
});

describe('while three tasks upload files that never finish', () => {
  async function queueFourthTask() {
    const pair = await createSyncedPair(user);
    const { phone, local } = pair;
    phone.proxy.setFaults(({ bodyBytes }) => bodyBytes > MIB && 'hang');
    const blockedTasks = await addTasks(phone, 3, { 'video.bin': 'x'.repeat(2 * MIB) });
    await waitUntil(() => phone.proxy.requests.filter(isTransferRequest).length === 3);
    local.writeFiles(NOTES);
    return { ...pair, blockedTasks, completion: local.runSync() };
  }

  it('keeps a fourth task idle', async () => {
    const { local, blockedTasks } = await queueFourthTask();

    expect([...blockedTasks, local].map((task) => task.state.status)).toEqual([
      'running',
      'running',
      'running',
      'idle',
    ]);
  });

  it('runs the fourth task after one time slice', async () => {
    const { phone, remote, completion } = await queueFourthTask();

    phone.platform.clock.advanceTime(TIME_SLICE_MS);
    await completion;

    expect(await remote.readFiles()).toEqual(NOTES);
  });

  it('keeps the pendingCount of the tasks whose time slice has ended', async () => {
    const { phone, blockedTasks, completion } = await queueFourthTask();

    phone.platform.clock.advanceTime(TIME_SLICE_MS);
    await completion;

    expect(blockedTasks.map((task) => task.state.pendingCount)).toEqual([1, 1, 1]);
  });
});
