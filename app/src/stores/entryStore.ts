import type { FileEntry } from '@hayloft/contract/entries';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Listing } from '@/database/MetadataCache';

/** A listing that refers to its entries by id, so that one update shows in every list. */
export interface StoredListing extends Omit<Listing, 'entries' | 'folder'> {
  entryIds: string[];
  folderId?: string;
}

/** The last known server state. Pending writes are applied on top of it when it is read. */
export interface EntryState {
  entries: ReadonlyMap<string, FileEntry>;
  listings: ReadonlyMap<string, StoredListing>;
}

export type EntryStore = StoreApi<EntryState>;

export function createEntryStore(): EntryStore {
  return createStore<EntryState>(() => ({ entries: new Map(), listings: new Map() }));
}

export function getListing(state: EntryState, listKey: string): Listing | null {
  const storedListing = state.listings.get(listKey);
  if (!storedListing) return null;
  const { entryIds, folderId, ...listing } = storedListing;
  return {
    ...listing,
    folder: folderId ? state.entries.get(folderId) : undefined,
    entries: entryIds.flatMap((entryId) => state.entries.get(entryId) ?? []),
  };
}

/** Returns `state` with `listing` under `listKey`. Entries that fail `isNewer` keep their value. */
export function putListing(
  state: EntryState,
  listKey: string,
  { entries, folder, ...listing }: Listing,
  isNewer: (entry: FileEntry) => boolean,
): EntryState {
  const entriesById = new Map(state.entries);
  for (const entry of folder ? [folder, ...entries] : entries) {
    if (isNewer(entry)) entriesById.set(entry.id, entry);
  }
  // A rename between two page requests can put one entry on both pages.
  const entryIds = [...new Set(entries.map((entry) => entry.id))];
  return {
    entries: entriesById,
    listings: new Map(state.listings).set(listKey, { ...listing, entryIds, folderId: folder?.id }),
  };
}

export function removeListing(state: EntryState, listKey: string): EntryState {
  const listings = new Map(state.listings);
  listings.delete(listKey);
  return { ...state, listings };
}
