import type { FileEntry } from '@hayloft/contract/entries';
import { findAffectedListings, type EntryState, type StoredListing } from './entryStore';

/** The result of a write that the server has confirmed. */
export interface EntryChange {
  updatedEntries?: FileEntry[];
  removedIds?: string[];
}

/** Returns the keys of the listings that changed. The caller notifies the store's subscribers. */
export function applyEntryChange(state: EntryState, change: EntryChange): string[] {
  const { entries, listings } = state;
  const { updatedEntries = [], removedIds = [] } = change;
  const removedEntries = removedIds.flatMap((entryId) => entries.get(entryId) ?? []);
  const affectedListings = findAffectedListings(state, [...updatedEntries, ...removedEntries]);

  for (const entry of updatedEntries) entries.set(entry.id, entry);
  for (const entryId of removedIds) entries.delete(entryId);
  for (const [listKey, listing] of affectedListings) {
    updateIndex(listing, change);
    listings.set(listKey, { ...listing });
  }
  return [...affectedListings.keys()];
}

function updateIndex(
  { folderId, order, index }: StoredListing,
  { updatedEntries = [], removedIds = [] }: EntryChange,
): void {
  // Removed ids stay in a mixed list, so that Undo restores the entry at its position.
  if (!order) return;
  for (const entry of updatedEntries) {
    index.removeEntry(entry.id);
    if (entry.parentId === folderId) index.insertEntry(entry, order);
  }
  for (const entryId of removedIds) index.removeEntry(entryId);
}
