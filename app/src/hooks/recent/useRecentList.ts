import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getVisibleEntries } from '@/services/entries/visibleEntries';
import { useEntryList, type EntryListState } from '../entries/useEntryList';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useSession } from '../useSession';

/** The server's list of recent files, merged with the files that were opened since it loaded. */
export function useRecentList(): EntryListState {
  const { catalog, recentFiles } = useSession();
  const list = useEntryList(recentFiles.source);
  const operations = usePendingOperations();
  // `getFiles` reads both stores.
  useStore(recentFiles.store);
  const files = useStore(
    catalog.store,
    useShallow(() => recentFiles.getFiles()),
  );
  if (!list.entries && files.length === 0) return list;

  const entries = getVisibleEntries({ entries: files, nextCursor: null }, operations, undefined);
  return { ...list, entries, loadAllEntries: async () => entries };
}
