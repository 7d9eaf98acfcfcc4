import type { FileEntry } from '@hayloft/contract/entries';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useAndroidBack } from '../useAndroidBack';
import { useDependencies } from '../useDependencies';
import { useToast } from '../useToast';
import type { EntryListState } from './useEntryList';

export interface MultiSelect {
  selectedIds: ReadonlySet<string>;
  selectedEntries: FileEntry[];
  isSelecting: boolean;
  toggleEntry(entry: FileEntry): void;
  selectAll(): void;
  clearSelection(): void;
}

export function useMultiSelect({ entries, loadAllEntries }: EntryListState): MultiSelect {
  const { haptics } = useDependencies().platform;
  const { showError } = useToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedEntries = useMemo(
    () => entries?.filter((entry) => selectedIds.has(entry.id)) ?? [],
    [entries, selectedIds],
  );
  const isSelecting = selectedEntries.length > 0;

  const toggleEntry = useCallback(
    ({ id }: FileEntry) => {
      haptics.playSelectionTick();
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    [haptics],
  );

  function selectAll(): void {
    loadAllEntries().then(
      (allEntries) => setSelectedIds(new Set(allEntries.map((entry) => entry.id))),
      showError,
    );
  }

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);
  useAndroidBack(clearSelection, isSelecting);
  // The selection hides the tab bar, so it ends when the screen loses focus.
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return { selectedIds, selectedEntries, isSelecting, toggleEntry, selectAll, clearSelection };
}
