import type { EntryDetails } from '@hayloft/contract/details';
import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { fetchEntryDetails } from '@/api/details';
import { applyOperations } from '@/services/entries/visibleEntries';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

/** Returns the current state of `initialEntry`, and the request for what only the server knows. */
export function useEntryDetails(initialEntry: FileEntry): {
  entry: FileEntry;
  details: RequestState<EntryDetails>;
} {
  const { api, catalog } = useSession();
  const { id } = initialEntry;
  const storedEntry = useStore(catalog.store, (state) => state.entries.get(id)) ?? initialEntry;
  const entry = applyOperations([storedEntry], usePendingOperations()).get(id) ?? storedEntry;
  const { revision } = entry;

  const fetchDetails = useCallback(async () => {
    const details = await fetchEntryDetails(api, id);
    // A restore or a new version must name the current revision as its base.
    if (details.entry.revision !== revision)
      await catalog.applyChange({ updatedEntries: [details.entry] });
    return details;
  }, [api, catalog, id, revision]);

  return { entry, details: useRequest(fetchDetails) };
}
