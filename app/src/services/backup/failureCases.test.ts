import { randomBytes } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestBackup, type TestBackup } from '@hayloft/dev/testing/TestBackup';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { POLL_OPTIONS } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it, vi } from 'vitest';

const DAY_MS = 24 * 60 * 60_000;

const server = await setUpTestServer();
let backup: TestBackup, library, user, phone;

beforeEach(async () => {
  backup = await createTestBackup(await createTestUser(server));
  ({ library, user, phone } = backup);
});

describe('two different photos with one name', () => {
  beforeEach(async () => {
    library.addAsset({ name: 'IMG_0001.HEIC', content: 'first' });
    library.addAsset({ name: 'IMG_0001.HEIC', content: 'second' });
    await backup.runBackup();
  });

  it('stores both', async () => {
    expect(await backup.listContents()).toEqual(['first', 'second']);
  });

  it('adds nothing in a rerun', async () => {
    await backup.runBackup();

    expect(await backup.listPaths()).toEqual(['2024/IMG_0001 (1).HEIC', '2024/IMG_0001.HEIC']);
  });
});

describe('a 2019 photo that is imported after a 2024 photo was backed up', () => {
  beforeEach(async () => {
    library.addAsset({ name: 'new.jpg', capturedAtMs: Date.UTC(2024, 5, 1) });
    await backup.runBackup();
    const timeMs = Date.UTC(2019, 5, 1);
    library.addAsset({ name: 'old.jpg', capturedAtMs: timeMs, modifiedAtMs: timeMs });
    await backup.runBackup();
  });

  it('is uploaded into its year folder', async () => {
    expect(await backup.listPaths()).toEqual(['2019/old.jpg', '2024/new.jpg']);
  });

  it('does not lower lastAssetDate', () => {
    expect(backup.service.configStore.getState().lastAssetDate).toBe('2024-06-01T00:00:00.000Z');
  });
});

it('sends no bytes after a reinstall that gives the same photos new ids', async () => {
  const assets = backup.addAssets(3);
  await backup.runBackup();
  const reinstalled = await createTestBackup(user, backup.destination);
  for (const asset of assets) reinstalled.library.addAsset({ ...asset, id: `new-${asset.id}` });

  await reinstalled.runBackup();

  expect(reinstalled.service.stateStore.getState().counts.uploaded).toBe(3);
  expect(reinstalled.countUploadedBytes()).toBe(0);
});

it('uploads another photo that reuses the id of an uploaded one', async () => {
  const asset = library.addAsset({ content: 'first' });
  await backup.runBackup();
  library.addAsset({ ...asset, content: 'second', modifiedAtMs: asset.modifiedAtMs - 1000 });

  await backup.runBackup();

  expect(await backup.listContents()).toEqual(['first', 'second']);
});

describe('a backed-up photo that changes on the server', () => {
  let asset, file;

  beforeEach(async () => {
    asset = library.addAsset({ content: 'photo' });
    await backup.runBackup();
    [file] = await backup.listFiles();
  });

  async function runNextDay() {
    phone.platform.clock.setTime(Date.now() + DAY_MS);
    await backup.runBackup();
  }

  it('is not uploaded again after a move', async () => {
    await user.http.post('/files/move', { fileIds: [file.id], destinationId: user.rootFolderId });

    await runNextDay();

    expect(await backup.listPaths()).toEqual([]);
  });

  it('is not uploaded again after a deletion', async () => {
    await user.trashEntry(file.id);

    await runNextDay();

    expect(await backup.listPaths()).toEqual([]);
  });

  it('stays deleted when only its modification time changes on the phone', async () => {
    await user.trashEntry(file.id);
    asset.modifiedAtMs += 1000;

    await runNextDay();

    expect(await backup.listPaths()).toEqual([]);
  });

  it('is uploaded again after the server is restored from an older backup', async () => {
    const { database } = server.context;
    for (const table of ['versions', 'recent_files'] as const)
      await database.deleteFrom(table).where('entry_id', '=', file.id).execute();
    await database.deleteFrom('entries').where('id', '=', file.id).execute();

    await runNextDay();

    expect(await backup.listContents()).toEqual(['photo']);
  });
});

it('chooses the year by the local time of capture', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  library.addAsset({
    name: 'sydney.jpg',
    capturedAtMs: Date.parse('2024-01-01T09:02:00+11:00'),
    localCaptureTime: '2024:01:01 09:02:00',
  });

  await backup.runBackup();

  expect(await backup.listPaths()).toEqual(['2024/sydney.jpg']);
});

describe('originals', () => {
  const livePhoto = {
    name: 'IMG_7.HEIC',
    content: 'still',
    otherFiles: [{ name: 'IMG_7.MOV', content: 'motion part' }],
  };

  it('uploads the exported bytes unchanged', async () => {
    const content = Buffer.concat([Buffer.from('Exif\0\0GPS'), randomBytes(4096)]);
    library.addAsset({ content });

    await backup.runBackup();

    const [file] = await backup.listFiles();
    expect(await user.downloadContent(file.id)).toEqual(content);
  });

  it('uploads both parts of a Live Photo', async () => {
    library.addAsset(livePhoto);

    await backup.runBackup();

    expect(await backup.listPaths()).toEqual(['2024/IMG_7.HEIC', '2024/IMG_7.MOV']);
  });

  it('does not count a Live Photo as backed up when its video fails', async () => {
    library.addAsset(livePhoto);
    phone.proxy.setFaults(
      ({ bodyBytes }) =>
        bodyBytes === 'motion part'.length && {
          status: 507,
          body: { code: 'storage_full', message: 'Full' },
        },
    );

    await backup.runBackup();

    expect(backup.service.getPendingCount()).toBe(1);
  });

  it('keeps an iCloud-only photo pending while it cannot be downloaded', async () => {
    library.addAsset({ isOnlyInCloud: true });
    library.isCloudReachable = false;

    await backup.runBackup();

    expect(backup.service.getPendingCount()).toBe(1);
    expect(await backup.listPaths()).toEqual([]);
  });

  it('uploads an iCloud-only photo in a later run, with no action by the user', async () => {
    library.addAsset({ isOnlyInCloud: true, content: 'full original' });
    library.isCloudReachable = false;
    await backup.runBackup();
    library.isCloudReachable = true;
    phone.platform.clock.setTime(Date.now() + DAY_MS);

    await backup.runBackup();

    expect(await backup.listContents()).toEqual(['full original']);
  });
});

describe('a library that is larger than the free space', () => {
  it('scans 100,000 assets in pages', async () => {
    backup.addAssets(100_000);
    const listAssets = vi.spyOn(library, 'listAssets');

    await backup.runBackup({ isPaused: true });

    expect(backup.service.getPendingCount()).toBe(100_000);
    expect(Math.max(...listAssets.mock.calls.map(([query]) => query.limit))).toBe(2000);
  });

  it('backs up 30 photos with free space for five', async () => {
    for (const asset of backup.addAssets(30)) asset.content = randomBytes(10_000);
    phone.platform.fileSystem.capacityBytes = 5 * 10_000;

    await backup.runBackup();

    expect(await backup.listPaths()).toHaveLength(30);
  });

  it('removes the staged files of a crashed run at the next launch', async () => {
    const { files } = phone.platform.fileSystem;
    const listStagedFiles = () => [...files].filter(([uri]) => uri.includes('/staging/'));
    backup.addAssets(3);
    await backup.startStalledBackup();
    const stagedFiles = listStagedFiles();
    await phone.terminateApp();
    // A crash runs no cleanup.
    for (const [uri, bytes] of stagedFiles) files.set(uri, bytes);
    phone.disconnectNetwork();

    await phone.relaunchApp();

    expect(stagedFiles).toHaveLength(3);
    expect(listStagedFiles()).toEqual([]);
  });
});

describe('when the system never runs the background task', () => {
  let lastSuccessAtMs;

  beforeEach(async () => {
    library.addAsset();
    await backup.runBackup();
    ({ lastSuccessAtMs } = backup.service.configStore.getState());
    await phone.terminateApp();
    backup.addAssets(2);
  });

  it('reports the pending count on opening offline', async () => {
    phone.disconnectNetwork();

    await phone.relaunchApp();

    await expect.poll(() => backup.service.getPendingCount(), POLL_OPTIONS).toBe(2);
  });

  it('keeps the time of the last success through an offline run', async () => {
    phone.disconnectNetwork();
    await phone.relaunchApp();

    await backup.service.runNow();

    expect(lastSuccessAtMs).not.toBeNull();
    expect(backup.service.configStore.getState().lastSuccessAtMs).toBe(lastSuccessAtMs);
  });

  it('catches up on opening', async () => {
    await phone.relaunchApp();

    await expect.poll(() => backup.listPaths(), POLL_OPTIONS).toHaveLength(3);
  });
});
