import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { createTestEntry } from '@hayloft/dev/testing/createTestEntry';
import { expect, it } from 'vitest';
import { getFolderListKey } from '@/services/entries/listSources';
import { applyEntryChange } from './entryChanges';
import { createEntryStore, getListing, putListing } from './entryStore';

it('inserts a new file in order into a cached listing that names a deleted entry', () => {
  const store = createEntryStore();
  const folder = createTestEntry('Photos', { isFolder: true });
  const listKey = getFolderListKey(folder.id);
  const createChild = (name) => createTestEntry(name, { parentId: folder.id });
  const entries = ['a.jpg', 'deleted.jpg', 'z.jpg'].map(createChild);
  const listing = { folder, entries, nextCursor: null, order: DEFAULT_SORT_ORDER };
  putListing(store, listKey, listing, ({ name }) => name !== 'deleted.jpg');

  applyEntryChange(store, { updatedEntries: [createChild('b.jpg')] });

  const names = getListing(store.getState(), listKey).entries.map((entry) => entry.name);
  expect(names).toEqual(['a.jpg', 'b.jpg', 'z.jpg']);
});
