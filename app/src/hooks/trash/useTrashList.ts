import type { TrashedEntry } from '@hayloft/contract/trash';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { getRestoredIds } from '@/services/trash/TrashCatalog';
import type { EntryListState } from '../entries/useEntryList';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useRevalidation } from '../useRevalidation';
import { useSession } from '../useSession';

interface TrashListState extends EntryListState {
  entries: TrashedEntry[] | null;
}

export function useTrashList(): TrashListState {
  const { trashCatalog } = useSession();
  const { entries, nextCursor, isLoading, error } = useStore(trashCatalog.store);
  const operations = usePendingOperations();
  const refreshList = useCallback(() => trashCatalog.refreshEntries(), [trashCatalog]);
  useRevalidation(refreshList);

  const visibleEntries = useMemo(() => {
    const restoredIds = getRestoredIds(operations);
    return entries?.filter((entry) => !restoredIds.has(entry.id)) ?? null;
  }, [entries, operations]);

  async function loadAllEntries(): Promise<TrashedEntry[]> {
    if (visibleEntries && !nextCursor) return visibleEntries;
    await trashCatalog.refreshEntries(Infinity);
    const state = trashCatalog.store.getState();
    if (state.error) throw state.error;
    return state.entries ?? [];
  }

  return {
    entries: visibleEntries,
    folder: undefined,
    ancestors: [],
    hasMore: nextCursor !== null,
    isLoading,
    error,
    refreshList,
    loadNextPage: () => void trashCatalog.loadNextPage(),
    loadAllEntries,
  };
}
