import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestBackup, type TestBackup } from '@hayloft/dev/testing/TestBackup';
import { createTestPhone } from '@hayloft/dev/testing/TestPhone';
import { TestSyncTask } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { POLL_OPTIONS, waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDependencies } from '../createDependencies';
import { runBackgroundWork } from '../runBackgroundWork';

const server = await setUpTestServer();
let backup: TestBackup, phone, platform;

beforeEach(async () => {
  backup = await createTestBackup(await createTestUser(server));
  phone = backup.phone;
  platform = phone.platform;
  backup.library.addAsset();
});

function listTransfers() {
  return Object.values(phone.session.transferQueue.progressStore.getState());
}

describe('wifiOnly', () => {
  it('neither exports nor uploads on mobile data', async () => {
    platform.network.setType('cellular');

    await backup.runBackup();

    expect(backup.service.getStatus()).toBe('waitingForWifi');
    expect(backup.library.exportCount).toBe(0);
  });

  it('uploads on mobile data when it is off', async () => {
    platform.network.setType('cellular');

    await backup.runBackup({ wifiOnly: false });

    expect(await backup.listPaths()).toHaveLength(1);
  });

  it('stops a running upload when Wi-Fi drops', async () => {
    await backup.startStalledBackup();

    platform.network.setType('cellular');

    await expect.poll(listTransfers, POLL_OPTIONS).toEqual([]);
    expect(backup.service.stateStore.getState().counts).toMatchObject({ pending: 1, failed: 0 });
  });

  it('continues when Wi-Fi returns', async () => {
    platform.network.setType('cellular');
    await backup.runBackup();

    platform.network.setType('wifi');

    await expect.poll(() => backup.listPaths(), POLL_OPTIONS).toHaveLength(1);
  });
});

describe('triggers', () => {
  it('runs after a change to the library', async () => {
    await backup.runBackup();

    backup.library.addAsset();
    platform.clock.advanceTime(3000);

    await expect.poll(() => backup.listPaths(), POLL_OPTIONS).toHaveLength(2);
  });

  it('runs on a return from Settings, where access was granted', async () => {
    backup.library.permission = 'denied';
    await backup.runBackup();

    platform.lifecycle.setState('background');
    backup.library.permission = 'granted';
    platform.lifecycle.setState('active');

    await expect.poll(() => backup.listPaths(), POLL_OPTIONS).toHaveLength(1);
  });

  it('stops a running upload on pause', async () => {
    await backup.startStalledBackup();

    backup.service.updateSettings({ isPaused: true });

    await expect.poll(listTransfers, POLL_OPTIONS).toEqual([]);
  });
});

it('finishes while 200 sync tasks are queued', async () => {
  const tasks = Array.from({ length: 250 }, (_, index) => new TestSyncTask(phone, `Dir ${index}`));
  const folders = await Promise.all(
    tasks.map((task) => backup.user.createFolder(task.directoryPath)),
  );
  platform.network.setType('cellular');
  for (const [index, task] of tasks.entries()) {
    task.writeFiles({ 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c', 'd.txt': 'd' });
    await task.addTask(folders[index]);
  }
  backup.addAssets(9);
  platform.network.setType('wifi');
  await waitUntil(() => listTransfers().some((transfer) => transfer.origin === 'sync'));

  await backup.runBackup();

  const queuedTasks = tasks.filter((task) => task.state.activity === 'queued');
  expect(queuedTasks.length).toBeGreaterThanOrEqual(200);
  expect(await backup.listPaths()).toHaveLength(10);
});

describe('focused backup', () => {
  it('uploads with the focusedBackup priority', async () => {
    await backup.startStalledBackup({ focused: true });

    expect(listTransfers()).toMatchObject([{ origin: 'focusedBackup' }]);
  });

  it('holds the wake lock through an outage', async () => {
    await backup.startStalledBackup({ focused: true });

    phone.disconnectNetwork();
    await waitUntil(() => listTransfers().length === 0);

    expect(platform.wakeLock.isHeld).toBe(true);
  });

  it('releases the wake lock when the backup is complete', async () => {
    await backup.runBackup({ focused: true });

    expect(platform.wakeLock.isHeld).toBe(false);
  });

  it('releases the wake lock when the app goes to the background', async () => {
    await backup.startStalledBackup({ focused: true });

    platform.lifecycle.setState('background');

    expect(platform.wakeLock.isHeld).toBe(false);
  });

  it('acquires the wake lock again when the app is reopened', async () => {
    await backup.startStalledBackup({ focused: true });

    phone.reopenApp();

    expect(platform.wakeLock.isHeld).toBe(true);
  });

  it('releases the wake lock when the session ends', async () => {
    await backup.startStalledBackup({ focused: true });

    await phone.terminateApp();

    expect(platform.wakeLock.isHeld).toBe(false);
  });
});

describe('the background task', () => {
  async function launchInBackground(signal) {
    await phone.terminateApp();
    phone.proxy.clearFaults();
    platform.lifecycle.setState('background');
    phone.dependencies = createDependencies(platform);
    return runBackgroundWork(phone.dependencies, signal);
  }

  it('restores the session, and ends only when the backup is complete', async () => {
    await backup.startStalledBackup();

    const hasSucceeded = await launchInBackground(new AbortController().signal);

    expect(hasSucceeded).toBe(true);
    expect(backup.service.stateStore.getState().counts).toMatchObject({ uploaded: 1, pending: 0 });
  });

  it('stops its uploads when it expires', async () => {
    const controller = new AbortController();
    await backup.startStalledBackup();
    platform.lifecycle.setState('background');
    const task = runBackgroundWork(phone.dependencies, controller.signal);

    controller.abort();
    await task;

    expect(listTransfers()).toEqual([]);
  });

  it('succeeds on a phone that is signed out', async () => {
    const { dependencies } = await createTestPhone(server.url);

    expect(await runBackgroundWork(dependencies, new AbortController().signal)).toBe(true);
  });
});
