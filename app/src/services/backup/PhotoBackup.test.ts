import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { MIB } from '@hayloft/contract/limits';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestBackup, type TestBackup } from '@hayloft/dev/testing/TestBackup';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

const STORAGE_FULL = { status: 507, body: { code: 'storage_full', message: 'The server is full' } };

const server = await setUpTestServer();
let backup: TestBackup, library, user, phone;

beforeEach(async () => {
  backup = await createTestBackup(await createTestUser(server));
  ({ library, user, phone } = backup);
});

function getState() {
  return backup.service.stateStore.getState();
}

describe('selection', () => {
  it('uploads into the destination itself with byYear off', async () => {
    library.addAsset({ name: 'a.jpg' });

    await backup.runBackup({ byYear: false });

    expect(await backup.listPaths()).toEqual(['a.jpg']);
  });

  it('omits pending videos once includesVideos is off', async () => {
    library.addAsset({ content: 'photo' });
    library.addAsset({ content: 'video', isVideo: true });
    await backup.runBackup({ isPaused: true });

    await backup.runBackup({ isPaused: false, includesVideos: false });

    expect(await backup.listContents()).toEqual(['photo']);
  });

  it('uploads each asset of the chosen albums once', async () => {
    library.addAsset({ content: 'in both', albumTitles: ['Hiking', 'Family'] });
    library.addAsset({ content: 'receipt', albumTitles: ['Receipts'] });

    await backup.runBackup({ albumIds: ['Hiking', 'Family'] });

    expect(await backup.listContents()).toEqual(['in both']);
  });

  it('reports a deleted album, and backs up the others', async () => {
    library.addAsset({ albumTitles: ['Hiking'] });

    await backup.runBackup({ albumIds: ['Deleted', 'Hiking'] });

    expect(getState()).toMatchObject({ missingAlbumCount: 1, counts: { uploaded: 1 } });
  });

  it('finds a photo that is taken during a run of more than 5 minutes', async () => {
    library.addAsset();
    const exportFiles = library.exportFiles.bind(library);
    vi.spyOn(library, 'exportFiles').mockImplementationOnce((...exportArguments) => {
      library.addAsset();
      phone.platform.clock.setTime(Date.now() + 6 * 60_000);
      return exportFiles(...exportArguments);
    });

    await backup.runBackup();

    expect(await backup.listPaths()).toHaveLength(2);
  });

  it('misses no asset when a deletion shifts the pages of a scan', async () => {
    const assets = backup.addAssets(2010);
    const listAssets = library.listAssets.bind(library);
    library.listAssets = (query) => {
      if (query.offset > 0) for (const { id } of assets.slice(0, 5)) library.assets.delete(id);
      return listAssets(query);
    };

    await backup.runBackup({ isPaused: true });

    expect(backup.service.getPendingCount()).toBe(2005);
  });
});

it('stages only the next batch while a batch of 24 uploads', async () => {
  backup.addAssets(100);

  await backup.startStalledBackup();
  await waitUntil(() => library.exportCount >= 2 * 24);

  expect(library.exportCount).toBe(2 * 24);
});

describe('redundant work', () => {
  it('exports no backed-up asset after a relaunch', async () => {
    backup.addAssets(3);
    await backup.runBackup();
    await phone.relaunchApp();

    await backup.runBackup();

    expect(library.exportCount).toBe(3);
  });

  it('looks up the hashes of a batch in one request', async () => {
    backup.addAssets(10);

    await backup.runBackup();

    expect(phone.proxy.requests.filter(({ path }) => path === '/hashes/lookup')).toHaveLength(1);
  });

  it('stores the content of two identical assets once', async () => {
    library.addAsset({ content: 'same' });
    library.addAsset({ content: 'same' });

    await backup.runBackup();

    expect(await backup.listContents()).toEqual(['same']);
    expect(getState().counts.uploaded).toBe(2);
  });

  it('resumes a video from the offset that it reached before a relaunch', async () => {
    library.addAsset({ isVideo: true, content: randomBytes(MIB + 1000) });
    // Forces chunks of 1 MiB, and stalls the second one.
    phone.proxy.setFaults(({ method, bodyBytes }) => {
      if (bodyBytes > MIB) return { status: 413, body: 'Too large' };
      return method === 'PATCH' && 'hang';
    });
    backup.startBackup();
    await waitUntil(() => phone.proxy.requests.some(({ method }) => method === 'PATCH'));
    const earlierBytes = backup.countUploadedBytes();
    phone.proxy.clearFaults();

    await phone.relaunchApp();
    await backup.service.runNow();

    expect(await backup.listFiles()).toMatchObject([{ sizeBytes: MIB + 1000 }]);
    expect(backup.countUploadedBytes() - earlierBytes).toBe(1000);
  });
});

describe('failures', () => {
  it('continues after an asset that cannot be exported', async () => {
    library.isCloudReachable = false;
    backup.addAssets(3)[1].isOnlyInCloud = true;

    await backup.runBackup();

    expect(getState().counts).toEqual({ uploaded: 2, failed: 1, pending: 0 });
  });

  it('uploads the other assets first after an export that did not finish', async () => {
    const [, stalledAsset] = backup.addAssets(2);
    const exportFiles = library.exportFiles.bind(library);
    let stallCount = 0;
    library.exportFiles = async (assetId, directoryUri, signal) => {
      if (assetId !== stalledAsset.id) return exportFiles(assetId, directoryUri);
      stallCount += 1;
      await once(signal, 'abort');
      throw new Error('Export was cancelled');
    };
    backup.startBackup();
    await waitUntil(() => stallCount === 1);

    await phone.relaunchApp();

    await waitUntil(() => getState().counts.uploaded === 1);
    expect(await backup.listPaths()).toEqual(['2024/IMG_0001.JPG']);
  });

  it('stages a video alone when it does not fit beside other assets', async () => {
    library.addAsset({ isVideo: true, content: randomBytes(80_000) });
    library.addAsset({ content: randomBytes(30_000) });
    phone.platform.fileSystem.capacityBytes = 100_000;

    await backup.runBackup();

    expect(getState().counts.uploaded).toBe(2);
  });

  it('retries an export that failed while the previous batch of 24 was staged', async () => {
    const [oldestAsset] = backup.addAssets(24 + 1);
    const failingIds = new Set([oldestAsset.id]);
    const exportFiles = library.exportFiles.bind(library);
    library.exportFiles = async (assetId, directoryUri) => {
      if (failingIds.delete(assetId)) throw new Error('No space left on device');
      return exportFiles(assetId, directoryUri);
    };

    await backup.runBackup();

    expect(getState().counts).toEqual({ uploaded: 25, failed: 0, pending: 0 });
  });

  it('records no success while an asset has failed', async () => {
    library.addAsset();
    phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && STORAGE_FULL);

    await backup.runBackup();

    expect(backup.service.getStatus()).toBe('incomplete');
    expect(backup.service.configStore.getState().lastSuccessAtMs).toBeNull();
  });

  it('stops when every upload fails, and keeps the rest pending', async () => {
    backup.addAssets(100);
    phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && STORAGE_FULL);

    await backup.runBackup();

    expect(getState()).toMatchObject({
      errorMessage: 'The server is full',
      counts: { failed: 48, pending: 52 },
    });
  });

  it('reports an error when a proxy blocks only the hash lookup', async () => {
    library.addAsset();
    phone.proxy.setFaults(
      ({ path }) => path === '/hashes/lookup' && { status: 502, body: '<h1>Bad Gateway</h1>' },
    );

    await backup.runBackup();

    expect(backup.service.getStatus()).toBe('error');
  });

  it('names a deleted destination as the cause', async () => {
    library.addAsset();
    await user.trashEntry(backup.destination.id);

    await backup.runBackup();

    expect(getState().errorMessage).toContain('The destination folder is gone');
  });

  it('waits for the queued creation of its destination', async () => {
    library.addAsset();
    phone.disconnectNetwork();
    const folder = await phone.session.entryCommands.createFolder(backup.destination, 'Phone');
    await backup.runBackup({ destFolderId: folder.id });

    phone.reconnectNetwork();
    await backup.waitForStatus('upToDate');

    expect(await backup.listPaths()).toEqual(['Phone/2024/IMG_0001.JPG']);
  });
});

it('stores each content once, whichever requests lose their reply or end in a relaunch', async () => {
  const contents = fc.array(fc.nat(40).map(String), { minLength: 30, maxLength: 40 });
  const event = fc.constantFrom('forward', 'forward', 'forward', 'dropResponse', 'relaunch');
  const events = fc.array(event, { minLength: 25, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(contents, events, async (assetContents, [...remainingEvents]) => {
      const run = await createTestBackup(await createTestUser(server));
      for (const content of assetContents) run.library.addAsset({ name: 'IMG.JPG', content });
      let isRelaunchDue = false;
      run.phone.proxy.setFaults(() => {
        const nextEvent = remainingEvents.shift();
        isRelaunchDue ||= nextEvent === 'relaunch';
        return nextEvent === 'dropResponse' && nextEvent;
      });

      run.startBackup();
      await waitUntil(async () => {
        if (isRelaunchDue) await run.phone.relaunchApp();
        isRelaunchDue = false;
        run.phone.platform.clock.advanceTime(100);
        if (run.service.getStatus() === 'incomplete') await run.service.retryFailedAssets();
        return run.service.stateStore.getState().counts.uploaded === assetContents.length;
      });

      expect(await run.listContents()).toEqual([...new Set(assetContents)].sort());
    }),
    { numRuns: 3, endOnFailure: true },
  );
});
