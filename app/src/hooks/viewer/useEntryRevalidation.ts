import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback } from 'react';
import { fetchEntry } from '@/api/entries';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

/** Fetches the entry, and stores it if the catalog lacks it or holds another revision. */
export function useEntryRevalidation(entryId: string): RequestState<FileEntry> {
  const { api, catalog } = useSession();
  return useRequest(
    useCallback(async () => {
      const knownRevision = catalog.getEntry(entryId)?.revision;
      const entry = await fetchEntry(api, entryId);
      if (entry.revision !== knownRevision) catalog.updateStore({ updatedEntries: [entry] });
      return entry;
    }, [api, catalog, entryId]),
  );
}
