import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type { OfflineRecord } from '@/database/offlineRepository';
import { applyOperations } from '@/services/entries/visibleEntries';
import type { EntryListState } from '../entries/useEntryList';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

/** Each finished download changes the index, and rebuilding the list takes time in its length. */
const UPDATE_INTERVAL_MS = 300;

const SECTION_TITLES = ['Only on this phone', 'Not downloaded', 'Folders', 'Files'] as const;

export function getOfflineSectionTitle(
  record: OfflineRecord | undefined,
): (typeof SECTION_TITLES)[number] {
  if (record?.isUnknownToServer) return 'Only on this phone';
  if (record?.error) return 'Not downloaded';
  return record?.entry.isFolder ? 'Folders' : 'Files';
}

/** Lists the folders that the user made available offline, and every offline file. */
export function useOfflineList(): EntryListState {
  const { offlineFiles } = useSession();
  const records = useOfflineRecords();
  const operations = usePendingOperations();
  const refresh = useAsyncAction(() => offlineFiles.refreshCopies());

  const entries = useMemo(() => {
    if (!records) return null;
    const listedRecords = records.filter(({ entry, isPinned }) => isPinned || !entry.isFolder);
    const savedEntries = SECTION_TITLES.flatMap((title) =>
      listedRecords.filter((record) => getOfflineSectionTitle(record) === title),
    ).map((record) => record.entry);
    const entriesById = applyOperations(savedEntries, operations);
    return savedEntries.flatMap(({ id }) => entriesById.get(id) ?? []);
  }, [records, operations]);

  return {
    entries,
    folder: undefined,
    ancestors: [],
    hasMore: false,
    isLoading: !entries,
    error: refresh.error,
    refreshList: refresh.runAction,
    loadNextPage() {},
    loadAllEntries: async () => entries ?? [],
  };
}

function useOfflineRecords(): OfflineRecord[] | null {
  const { offlineIndex } = useSession();
  const [records, setRecords] = useState<OfflineRecord[] | null>(null);

  useEffect(() => {
    const updateRecords = debounce(
      () => setRecords(offlineIndex.isLoaded ? offlineIndex.listRecords() : null),
      UPDATE_INTERVAL_MS,
      { leading: true, maxWait: UPDATE_INTERVAL_MS },
    );
    updateRecords();
    const unsubscribe = offlineIndex.changes.subscribe(updateRecords);
    return () => {
      unsubscribe();
      updateRecords.cancel();
    };
  }, [offlineIndex]);
  return records;
}
