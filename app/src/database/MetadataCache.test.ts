import { FakeKeyValueStorage } from '@hayloft/dev/fakes/FakeKeyValueStorage';
import { createTestEntry } from '@hayloft/dev/testing/createTestEntry';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { JsonStorage } from './JsonStorage';
import { MetadataCache } from './MetadataCache';

const ENTRY = createTestEntry('a.txt');
const MAX_SIZE_BYTES = 100 * JSON.stringify(ENTRY).length;

/** Writes `[listKey, entryCount]` pairs in order, each as if after a relaunch. */
async function createCache(listings) {
  const storage = new JsonStorage(new FakeKeyValueStorage(), 'account');
  const openCache = () =>
    new MetadataCache(storage, async () => new Set(['retained']), MAX_SIZE_BYTES);
  for (const [savedAtMs, [listKey, entryCount]] of listings.entries()) {
    const entries = Array(entryCount).fill(ENTRY);
    await openCache().writeListing(listKey, { entries, nextCursor: null, savedAtMs });
  }
  return openCache();
}

async function listKeys(cache) {
  return (await cache.listHeaders()).map((header) => header.listKey);
}

it('evicts the listing that was saved longest ago', async () => {
  const cache = await createCache([
    ['a', 40],
    ['b', 40],
    ['a', 40],
    ['c', 40],
  ]);

  expect(await listKeys(cache)).toEqual(['c', 'a']);
});

it('keeps a retained listing that alone exceeds the bound', async () => {
  const cache = await createCache([
    ['retained', 150],
    ['a', 40],
  ]);

  expect(await listKeys(cache)).toEqual(['retained']);
});

it('keeps only retained listings when it is cleared', async () => {
  const cache = await createCache([
    ['retained', 1],
    ['a', 1],
  ]);

  await cache.evictAllListings();

  expect(await listKeys(cache)).toEqual(['retained']);
});

it('stays within its bound after any sequence of writes', async () => {
  const listing = fc.tuple(fc.constantFrom('retained', 'a', 'b', 'c', 'd'), fc.nat(80));
  await fc.assert(
    fc.asyncProperty(fc.array(listing, { maxLength: 20 }), async (listings) => {
      const headers = await (await createCache(listings)).listHeaders();

      const totalBytes = headers.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
      expect(totalBytes).toBeLessThanOrEqual(MAX_SIZE_BYTES);
    }),
  );
});
