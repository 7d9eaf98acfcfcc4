import type { FileEntry } from '@hayloft/contract/entries';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { applyOperations } from '@/services/entries/visibleEntries';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useOfflineIndex } from '../offline/useOfflineIndex';
import { useSession } from '../useSession';

/** Returns the known entries of `entryIds`, with pending writes applied. Memoize `entryIds`. */
export function useEntriesById(entryIds: string[]): FileEntry[] {
  const entryState = useStore(useSession().catalog.store);
  const offlineEntries = useOfflineIndex((offlineIndex) =>
    entryIds.map((entryId) => offlineIndex.getRecord(entryId)?.entry),
  );
  const operations = usePendingOperations();
  return useMemo(() => {
    const entries = entryIds.flatMap(
      (entryId, index) => entryState.entries.get(entryId) ?? offlineEntries[index] ?? [],
    );
    const entriesById = applyOperations(entries, operations);
    return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
  }, [entryIds, entryState, offlineEntries, operations]);
}
