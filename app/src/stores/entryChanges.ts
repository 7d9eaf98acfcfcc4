import type { FileEntry } from '@hayloft/contract/entries';
import { compareEntries } from '@hayloft/contract/sorting';
import { insertSorted } from '@/utils/arrays';
import { findAffectedListings, type EntryStore, type StoredListing } from './entryStore';

/** The result of a write that the server has confirmed. */
export interface EntryChange {
  updatedEntries?: FileEntry[];
  removedIds?: string[];
}

/** Returns the keys of the listings that changed. */
export function applyEntryChange(
  store: EntryStore,
  { updatedEntries = [], removedIds = [] }: EntryChange,
): string[] {
  const state = store.getState();
  const { entries, listings } = state;
  const removedEntries = removedIds.flatMap((entryId) => entries.get(entryId) ?? []);
  const affectedListings = findAffectedListings(state, [...updatedEntries, ...removedEntries]);

  for (const entry of updatedEntries) entries.set(entry.id, entry);
  for (const entryId of removedIds) entries.delete(entryId);
  const changedIds = new Set([...removedIds, ...updatedEntries.map((entry) => entry.id)]);

  function getNextEntryIds({ folderId, order, entryIds }: StoredListing): string[] {
    // Removed ids stay in a mixed list, so that Undo restores the entry at its index.
    if (!order) return entryIds;
    const sortedIds = entryIds.filter(
      (entryId) => !changedIds.has(entryId) && entries.has(entryId),
    );
    const compareByOrder = (leftId: string, rightId: string): number =>
      compareEntries(entries.get(leftId) as FileEntry, entries.get(rightId) as FileEntry, order);
    for (const child of updatedEntries.filter((entry) => entry.parentId === folderId))
      insertSorted(sortedIds, child.id, compareByOrder);
    return sortedIds;
  }

  for (const [listKey, listing] of affectedListings)
    listings.set(listKey, { ...listing, entryIds: getNextEntryIds(listing) });
  store.setState({ ...state });
  return [...affectedListings.keys()];
}
