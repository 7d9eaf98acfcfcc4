import { useMemo } from 'react';
import { createFolderSource } from '@/services/entries/listSources';
import { useEntryList, type EntryListState } from './useEntryList';
import { useFolderPrefs } from './useFolderPrefs';

export function useFolderList(folderId: string): EntryListState {
  const [{ sortField, sortDir }] = useFolderPrefs(folderId);
  const source = useMemo(
    () => createFolderSource(folderId, { sortField, sortDir }),
    [folderId, sortField, sortDir],
  );
  return useEntryList(source);
}
