import { compareEntries, DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { FakeClock } from '@hayloft/dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '@hayloft/dev/fakes/FakeKeyValueStorage';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { createTestEntry } from '@hayloft/dev/testing/createTestEntry';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { JsonStorage } from '@/database/JsonStorage';
import { MetadataCache } from '@/database/MetadataCache';
import { EntryCatalog } from './EntryCatalog';
import { getFolderListKey } from './listSources';

const FOLDER = createTestEntry('Photos', { isFolder: true });
const LIST_KEY = getFolderListKey(FOLDER.id);
let cache, catalog;

beforeEach(() => {
  vi.useFakeTimers();
  addTestCleanup(() => vi.useRealTimers());
});

const createChild = (name) => createTestEntry(name, { parentId: FOLDER.id });
const getListedNames = () => catalog.getListing(LIST_KEY).entries.map((entry) => entry.name);
const addFile = (name) => catalog.applyChange({ updatedEntries: [createChild(name)] });

function loadFolder(entries) {
  cache = new MetadataCache(new JsonStorage(new FakeKeyValueStorage(), 'a'), async () => new Set());
  catalog = new EntryCatalog(cache, new FakeClock());
  catalog.setListing(LIST_KEY, {
    folder: FOLDER,
    entries,
    nextCursor: null,
    order: DEFAULT_SORT_ORDER,
  });
}

it('inserts a new file in order into a cached listing that names a deleted entry', async () => {
  const entries = ['a.jpg', 'deleted.jpg', 'z.jpg'].map(createChild);
  loadFolder(entries);
  await catalog.flushCache();
  catalog = new EntryCatalog(cache, new FakeClock());
  await catalog.applyChange({ removedIds: [entries[1].id] });

  await addFile('b.jpg');

  expect(getListedNames()).toEqual(['a.jpg', 'b.jpg', 'z.jpg']);
});

it("lists exactly a folder's children, in order, after any changes", () => {
  const change = fc.record({
    id: fc.constantFrom('1', '2', '3', '4', '5'),
    stem: fc.constantFrom('a', 'b', 'c'),
    location: fc.constantFrom(FOLDER.id, FOLDER.id, 'other folder', 'trash'),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 30, size: 'max' }), (changes) => {
      loadFolder([]);
      const entriesById = new Map();

      for (const { id, stem, location } of changes) {
        const entry = createTestEntry(stem + id, { id, parentId: location });
        entriesById.set(id, entry);
        catalog.updateStore(
          location === 'trash' ? { removedIds: [id] } : { updatedEntries: [entry] },
        );
      }

      const expectedEntries = [...entriesById.values()]
        .filter((entry) => entry.parentId === FOLDER.id)
        .sort((left, right) => compareEntries(left, right, DEFAULT_SORT_ORDER));
      expect(catalog.getListing(LIST_KEY).entries).toEqual(expectedEntries);
    }),
  );
});

describe('with 10,000 loaded entries', () => {
  const entries = Array.from({ length: 10_000 }, (_, index) => createChild(`${index}.jpg`));

  beforeEach(async () => {
    loadFolder(entries);
    await catalog.flushCache();
  });

  async function addFiles({ fileCount, intervalMs }) {
    for (let index = 0; index < fileCount; index++) {
      await addFile(`new ${index}.jpg`);
      await vi.advanceTimersByTimeAsync(intervalMs);
    }
  }

  it('adds a file without looking up the other entries', async () => {
    const storedEntries = catalog.store.getState().entries;
    const lookupSpies = [vi.spyOn(storedEntries, 'get'), vi.spyOn(storedEntries, 'has')];

    await addFile('new.jpg');

    expect(lookupSpies.flatMap((spy) => spy.mock.calls).length).toBeLessThan(100);
  });

  it('notifies subscribers at the start and at the end of a burst of uploads', async () => {
    const notifiedSizes = [];
    catalog.store.subscribe(() => notifiedSizes.push(getListedNames().length));

    await addFiles({ fileCount: 20, intervalMs: 10 });
    await vi.advanceTimersByTimeAsync(1000);

    expect(notifiedSizes).toEqual([10_001, 10_020]);
  });

  it('rewrites the cached listing once during a minute of uploads', async () => {
    const writtenKeys = [];
    cache.changes.subscribe((listKey) => writtenKeys.push(listKey));

    await addFiles({ fileCount: 20, intervalMs: 3000 });

    expect(writtenKeys).toEqual([LIST_KEY]);
  });
});
