import type { FileEntry, PathSegment } from '@hayloft/contract/entries';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getFolderListKey, type ListSource } from '@/services/entries/listSources';
import { applyOperations, getVisibleEntries } from '@/services/entries/visibleEntries';
import { resolveListing } from '@/stores/entryStore';
import { useRevalidation } from '../useRevalidation';
import { useSession } from '../useSession';
import { usePendingOperations } from './usePendingOperations';

export interface EntryListState {
  /** Null until the cache or the server has supplied a listing. */
  entries: FileEntry[] | null;
  folder: FileEntry | undefined;
  ancestors: PathSegment[];
  hasMore: boolean;
  isLoading: boolean;
  error: unknown;
  refreshList(): Promise<unknown>;
  loadNextPage(): void;
  /** Rejects when the remaining pages cannot be loaded. */
  loadAllEntries(): Promise<FileEntry[]>;
}

/** Shows the cached list with pending writes applied, and keeps it current. Memoize `source`. */
export function useEntryList(source: ListSource): EntryListState {
  const { catalog, listLoader, writeQueue } = useSession();
  const storedListing = useStore(catalog.store, (state) => state.listings.get(source.key));
  const status = useStore(listLoader.statusStore, (statuses) => statuses[source.key]);
  const operations = usePendingOperations();
  useListRevalidation(source);

  const listing = useMemo(
    () => (storedListing ? resolveListing(catalog.store.getState(), storedListing) : null),
    [catalog, storedListing],
  );
  const entries = useMemo(
    () => listing && getVisibleEntries(listing, operations, source.order),
    [listing, operations, source],
  );
  const folder = listing?.folder;

  async function loadAllEntries(): Promise<FileEntry[]> {
    if (entries && !listing?.nextCursor) return entries;
    const completeListing = await listLoader.loadAllPages(source);
    if (!completeListing) throw listLoader.statusStore.getState()[source.key]?.error;
    return getVisibleEntries(completeListing, writeQueue.getOperations(), source.order);
  }

  return {
    entries,
    folder: folder && applyOperations([folder], operations).get(folder.id),
    ancestors: listing?.ancestors ?? [],
    hasMore: Boolean(listing?.nextCursor),
    isLoading: status?.isLoading ?? true,
    error: status?.error ?? null,
    refreshList: () => listLoader.revalidateList(source),
    loadNextPage: () => void listLoader.loadNextPage(source),
    loadAllEntries,
  };
}

/** Revalidates a focused list on mount, focus, reconnection, a remote change and opening the app. */
function useListRevalidation(source: ListSource): void {
  const { listLoader, remoteChanges } = useSession();
  // Undefined in a sheet, which counts as focused.
  const navigation = useContext(NavigationContext);
  const isFocused = useCallback(() => navigation?.isFocused() ?? true, [navigation]);

  useRevalidation(
    useCallback(
      () => isFocused() && listLoader.revalidateIfChanged(source),
      [isFocused, listLoader, source],
    ),
  );
  useEffect(
    () =>
      remoteChanges.subscribe((folderIds) => {
        if (isFocused() && folderIds.map(getFolderListKey).includes(source.key))
          void listLoader.revalidateList(source);
      }),
    [remoteChanges, isFocused, listLoader, source],
  );
}
