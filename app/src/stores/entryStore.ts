import type { FileEntry } from '@hayloft/contract/entries';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Listing } from '@/database/MetadataCache';
import { getFolderListKey, parseFolderListKey } from '@/services/entries/listSources';
import { ListingIndex } from './ListingIndex';

/** A listing that refers to its entries by id, so that one update shows in every list. */
export interface StoredListing extends Omit<Listing, 'entries' | 'folder'> {
  index: ListingIndex;
  folderId?: string;
}

/**
 * The last known server state. Pending writes are applied on top of it when it is read.
 *
 * The collections are updated in place, so that an update costs the same at any store size. Select
 * a value from a map, never the map: a listing is a new object whenever one of its entries changes.
 */
export interface EntryState {
  entries: Map<string, FileEntry>;
  listings: Map<string, StoredListing>;
  /** The keys of the lists that can hold entries of any folder, such as search results. */
  mixedListKeys: Set<string>;
}

export type EntryStore = StoreApi<EntryState>;

export function createEntryStore(): EntryStore {
  return createStore<EntryState>(() => ({
    entries: new Map(),
    listings: new Map(),
    mixedListKeys: new Set(),
  }));
}

export function getListing(state: EntryState, listKey: string): Listing | null {
  const storedListing = state.listings.get(listKey);
  return storedListing ? resolveListing(state, storedListing) : null;
}

export function resolveListing(
  state: EntryState,
  { index, folderId, ...listing }: StoredListing,
): Listing {
  return {
    ...listing,
    folder: folderId ? state.entries.get(folderId) : undefined,
    entries: index.listIds().flatMap((entryId) => state.entries.get(entryId) ?? []),
  };
}

/** Stores `listing` under `listKey`. Entries that fail `isNewer` keep their value. */
export function putListing(
  store: EntryStore,
  listKey: string,
  { entries, folder, ...listing }: Listing,
  isNewer: (entry: FileEntry) => boolean,
): void {
  const state = store.getState();
  const newerEntries = (folder ? [folder, ...entries] : entries).filter(isNewer);
  for (const [affectedKey, affectedListing] of findAffectedListings(state, newerEntries))
    state.listings.set(affectedKey, { ...affectedListing });
  for (const entry of newerEntries) state.entries.set(entry.id, entry);

  state.listings.set(listKey, {
    ...listing,
    index: new ListingIndex(entries),
    folderId: folder?.id,
  });
  if (!parseFolderListKey(listKey)) state.mixedListKeys.add(listKey);
  store.setState({ ...state });
}

export function removeListing(store: EntryStore, listKey: string): void {
  const state = store.getState();
  state.listings.delete(listKey);
  state.mixedListKeys.delete(listKey);
  store.setState({ ...state });
}

/** Removes the listing, and its entries that no other listing shows. Returns the ids of those. */
export function evictListing(store: EntryStore, listKey: string): string[] {
  const state = store.getState();
  const entries = getListing(state, listKey)?.entries ?? [];
  const otherListings = findAffectedListings(state, entries);
  otherListings.delete(listKey);

  const evictedIds = new Set(entries.map((entry) => entry.id));
  for (const { index, folderId } of otherListings.values()) {
    for (const entryId of index.listIds()) evictedIds.delete(entryId);
    if (folderId) evictedIds.delete(folderId);
  }
  for (const entryId of evictedIds) state.entries.delete(entryId);
  removeListing(store, listKey);
  return [...evictedIds];
}

/** Returns the listings, by key, that show one of `changedEntries` before or after it is stored. */
export function findAffectedListings(
  { entries, listings, mixedListKeys }: EntryState,
  changedEntries: FileEntry[],
): Map<string, StoredListing> {
  const folderIds = new Set<string | null | undefined>();
  for (const { id, parentId, isFolder } of changedEntries) {
    folderIds.add(parentId).add(entries.get(id)?.parentId);
    if (isFolder) folderIds.add(id);
  }

  const affectedListings = new Map<string, StoredListing>();
  for (const folderId of folderIds) {
    const listing = folderId && listings.get(getFolderListKey(folderId));
    if (listing) affectedListings.set(getFolderListKey(folderId), listing);
  }

  for (const listKey of mixedListKeys) {
    const listing = listings.get(listKey);
    if (listing && changedEntries.some((entry) => listing.index.hasEntry(entry.id)))
      affectedListings.set(listKey, listing);
  }
  return affectedListings;
}
