import type { FileEntry } from '@hayloft/contract/entries';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { applyOperations } from '@/services/entries/visibleEntries';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useSession } from '../useSession';

/** Returns the known entries of `entryIds`, with pending writes applied. Memoize `entryIds`. */
export function useEntriesById(entryIds: string[]): FileEntry[] {
  const knownEntries = useStore(useSession().catalog.store, (state) => state.entries);
  const operations = usePendingOperations();
  return useMemo(() => {
    const entries = entryIds.flatMap((entryId) => knownEntries.get(entryId) ?? []);
    const entriesById = applyOperations(entries, operations);
    return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
  }, [entryIds, knownEntries, operations]);
}
