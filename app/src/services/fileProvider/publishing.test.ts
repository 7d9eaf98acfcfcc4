import { ManifestReader } from '@hayloft/dev/testing/ManifestReader';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, TestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFolderSource, getFolderListKey } from '../entries/listSources';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';

const MINUTE_MS = 60_000;
const server = await setUpTestServer();
let user, phone, reader;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
  reader = new ManifestReader(phone.platform);
  await publishChanges();
});

afterEach(() => vi.restoreAllMocks());

async function publishChanges() {
  await phone.session.catalog.flushCache();
  await phone.session.contentPublisher.publishChanges();
  await phone.session.lockStatePublisher.waitUntilIdle();
}

function loadFolder(folderId) {
  const source = createFolderSource(folderId, { sortField: 'name', sortDir: 'asc' });
  return phone.session.listLoader.loadAllPages(source);
}

function cacheListing(folderId, names) {
  const entries = names.map((name) => ({ id: name, name }));
  const listing = { entries, nextCursor: null, savedAtMs: phone.platform.clock.getTime() };
  return phone.session.metadataCache.writeListing(getFolderListKey(folderId), listing);
}

const createNames = (count) => Array.from({ length: count }, (_, index) => `file-${index}`);

function listPublishedUris() {
  return [...phone.platform.fileSystem.files.keys()].filter((uri) => uri.includes('/provider/'));
}

/** An HTTP client with nothing but what the native providers can read. */
function createProviderClient() {
  const { serverUrl, token } = phone.platform.fileProvider.credentials;
  return new TestUser(serverUrl, token, phone.session.account).http;
}

describe('listings', () => {
  it('include a folder that the user opened just before leaving the app', async () => {
    await user.createFile('Lease.pdf');
    await loadFolder(user.rootFolderId);

    phone.platform.lifecycle.setState('background');

    expect(await waitUntil(() => reader.listNames(user.rootFolderId))).toEqual(['Lease.pdf']);
  });

  it('include Shared with me', async () => {
    const owner = await createTestUser(server);
    await owner.grantRole((await owner.createFolder('Recipes')).id, user, 'viewer');
    await phone.session.listLoader.loadAllPages(SHARED_WITH_ME_SOURCE);

    await publishChanges();

    const section = reader.readState().sections.find(({ name }) => name === 'Shared with me');
    expect(reader.listNames(section.id)).toEqual(['Recipes']);
  });

  it.each(['My Files', 'Team Folders', 'Shared with me'])('can fetch %s', async (sectionName) => {
    const { listPath } = reader.readState().sections.find(({ name }) => name === sectionName);
    const { data } = await createProviderClient().get(`${listPath}?limit=500`);
    expect(data).toMatchObject({ entries: [], nextCursor: null });
  });

  it('signal the system once for a batch of changes', async () => {
    const { fileProvider } = phone.platform;
    await cacheListing('a', ['one']);
    await cacheListing('b', ['two']);
    fileProvider.signalCount = 0;

    await publishChanges();

    expect(fileProvider.signalCount).toBe(1);
  });

  it.each([
    ['nothing for an unchanged folder', 1200, 0],
    ['one page and the index for an appended entry', 1201, 2],
  ])('write %s', async (_title, entryCount, expectedWriteCount) => {
    await cacheListing('a', createNames(1200));
    await cacheListing('b', ['other']);
    await publishChanges();
    phone.platform.fileProvider.writtenUris.clear();

    await cacheListing('a', createNames(entryCount));
    await publishChanges();

    expect(phone.platform.fileProvider.writtenUris.size).toBe(expectedWriteCount);
  });

  it('stay consistent at every step of an update', async () => {
    const { fileSystem } = phone.platform;
    await cacheListing('a', createNames(1200));
    await publishChanges();
    await cacheListing('a', createNames(1200).slice(1));
    const observedCounts = new Set();
    for (const method of ['writeText', 'deleteFile']) {
      const runOperation = fileSystem[method].bind(fileSystem);
      vi.spyOn(fileSystem, method).mockImplementation(async (...parameters) => {
        await runOperation(...parameters);
        observedCounts.add(reader.listNames('a')?.length);
      });
    }

    await publishChanges();

    expect([...observedCounts]).toEqual([1200, 1199]);
  });

  it('catch up after the storage was full', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    await cacheListing('a', ['one']);
    phone.platform.fileSystem.isFull = true;
    await publishChanges();
    phone.platform.fileSystem.isFull = false;

    await publishChanges();

    expect(reader.listNames('a')).toEqual(['one']);
  });

  it('equal the cache after any writes, removals and relaunches', async () => {
    const expectedNames = { a: null, b: null, c: null };
    const step = fc.record({
      folderId: fc.constantFrom(...Object.keys(expectedNames)),
      names: fc.option(fc.shuffledSubarray(createNames(4))),
      followUp: fc.constantFrom(publishChanges, () => phone.relaunchApp(), undefined),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
        for (const { folderId, names, followUp } of steps) {
          if (names) await cacheListing(folderId, names);
          else await phone.session.metadataCache.removeListing(getFolderListKey(folderId));
          expectedNames[folderId] = names;
          await followUp?.();
        }
        await publishChanges();
        for (const [folderId, names] of Object.entries(expectedNames))
          expect(reader.listNames(folderId)).toEqual(names);
      }),
      { seed: 8, numRuns: 20 },
    );
  });
});

describe('offline copies', () => {
  let file;

  beforeEach(async () => {
    file = await user.createFile('Résumé 100%.bin', { content: 'first version' });
    await phone.session.offlineFiles.pinEntries([file]);
    await waitUntil(() => phone.session.offlineIndex.getCopy(file.id));
    await publishChanges();
  });

  it('open by their published path', () => {
    expect(reader.readOfflineCopy(file.id)).toBe('first version');
  });

  it('are withdrawn when the user removes them', async () => {
    await phone.session.offlineFiles.unpinEntries([file.id]);
    await publishChanges();
    expect(reader.readOfflineCopy(file.id)).toBeNull();
  });

  it('survive the lock', async () => {
    await phone.session.passcodeLock.setPasscode('2580');
    phone.platform.clock.advanceTime(2 * MINUTE_MS);
    await publishChanges();
    expect(reader.readOfflineCopy(file.id)).toBe('first version');
  });
});

describe('the unlock interval', () => {
  async function setPasscode(reauthMinutes) {
    await phone.session.passcodeLock.setPasscode('2580');
    await phone.session.passcodeLock.updateSettings({ reauthMinutes });
    await publishChanges();
  }

  function shiftWallClock(offsetMs) {
    phone.platform.clock.setTime(phone.platform.clock.getTime() + offsetMs);
  }

  it('has no end without a passcode', () => {
    shiftWallClock(1_000_000 * MINUTE_MS);
    expect(reader.isUnlocked()).toBe(true);
  });

  it.each([
    [5, 290, true],
    [5, 301, false],
    [5, -3600, false],
    [0, 50, true],
    [0, 61, false],
  ])('of %i minutes, %i s after the app ended: %s', async (minutes, offsetSeconds, expected) => {
    await setPasscode(minutes);
    phone.platform.lifecycle.setState('background');
    await phone.terminateApp();

    shiftWallClock(offsetSeconds * 1000);

    expect(reader.isUnlocked()).toBe(expected);
  });

  it('starts again with an unlock', async () => {
    await setPasscode(1);
    shiftWallClock(2 * MINUTE_MS);

    await phone.session.passcodeLock.unlockWithPasscode('2580');
    await publishChanges();

    expect(reader.isUnlocked()).toBe(true);
  });

  it("evicts the provider's copies when it ends", async () => {
    await setPasscode(1);
    phone.platform.fileProvider.hasCopies = true;

    phone.platform.clock.advanceTime(MINUTE_MS + 1000);
    await publishChanges();

    expect(phone.platform.fileProvider.hasCopies).toBe(false);
  });

  it('is withdrawn when a new passcode cannot be published', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    phone.platform.fileSystem.isFull = true;
    await setPasscode(1);
    expect(reader.isUnlocked()).toBe(false);
  });
});

describe('the session', () => {
  it('keeps its token out of the published files', async () => {
    const texts = listPublishedUris().map((uri) => phone.platform.fileSystem.readText(uri));
    expect((await Promise.all(texts)).join()).not.toContain(phone.session.token);
  });

  it.each([
    ['sign-out', () => phone.dependencies.auth.signOut()],
    [
      'a revoked token',
      async () => {
        await createProviderClient().post('/auth/logout', {});
        await loadFolder(user.rootFolderId);
      },
    ],
  ])('leaves nothing for the providers after %s', async (_title, endSession) => {
    const { fileProvider } = phone.platform;
    await cacheListing('a', ['one']);
    await publishChanges();
    fileProvider.hasCopies = true;

    await endSession();

    await waitUntil(() => !fileProvider.hasCopies);
    expect(listPublishedUris()).toEqual([]);
    expect(fileProvider.credentials).toBeNull();
  });
});
