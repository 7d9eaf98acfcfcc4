import type { FileEntry } from '@hayloft/contract/entries';
import { compareEntries } from '@hayloft/contract/sorting';
import { insertSorted } from '@/utils/arrays';
import type { EntryState } from './entryStore';

/** The result of a write that the server has confirmed. */
export interface EntryChange {
  updatedEntries?: FileEntry[];
  removedIds?: string[];
}

/** Returns the next state, in which exactly the affected listings are new objects. */
export function applyEntryChange(
  state: EntryState,
  { updatedEntries = [], removedIds = [] }: EntryChange,
): EntryState {
  const entries = new Map(state.entries);
  for (const entry of updatedEntries) entries.set(entry.id, entry);
  for (const entryId of removedIds) entries.delete(entryId);
  const changedIds = new Set([...removedIds, ...updatedEntries.map((entry) => entry.id)]);

  const listings = new Map(state.listings);
  for (const [listKey, listing] of state.listings) {
    const { folderId, order, entryIds } = listing;
    const children = updatedEntries.filter((entry) => entry.parentId === folderId);
    const isAffected =
      children.length > 0 ||
      changedIds.has(folderId ?? '') ||
      entryIds.some((entryId) => changedIds.has(entryId));
    if (!isAffected) continue;

    if (order) {
      const sortedEntries = entryIds
        .filter((entryId) => !changedIds.has(entryId))
        .flatMap((entryId) => entries.get(entryId) ?? []);
      for (const child of children)
        insertSorted(sortedEntries, child, (left, right) => compareEntries(left, right, order));
      listings.set(listKey, { ...listing, entryIds: sortedEntries.map((entry) => entry.id) });
    } else {
      // Removed ids stay in other lists, so that Undo restores the entry at its index.
      listings.set(listKey, { ...listing });
    }
  }
  return { entries, listings };
}
