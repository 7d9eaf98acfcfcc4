import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMultiSelect } from '@/hooks/entries/useMultiSelect';
import { useOpenEntry } from '@/hooks/entries/useOpenEntry';
import { useOpenFolder } from '@/hooks/entries/useOpenFolder';
import type { EntryAction, GetEntryActions } from '@/hooks/entryActions/EntryAction';
import { useEntryActions } from '@/hooks/entryActions/useEntryActions';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { getDisplayName } from '@/utils/formatting';
import { EntryList, type EntryListOptions } from '../EntryList';
import { SelectionHeader } from '../Header';
import { MenuSheet } from '../MenuSheet';
import { RetryBanner } from '../RetryBanner';
import { Screen } from '../Screen';
import { StatusBanners } from '../StatusBanners';
import { SelectionBar } from './SelectionBar';

interface EntryBrowserProps extends EntryListOptions {
  /** Hidden while entries are selected. */
  header: ReactNode;
  /** Shown between the header and the list. */
  children?: ReactNode;
  offlineMessage?: string;
  /** Replaces the standard actions. */
  getActions?: GetEntryActions;
  /** False makes a tap show the entry's actions. */
  canOpenEntries?: boolean;
}

/** A whole screen around one entry list: banners, the actions menu and multi-select. */
export function EntryBrowser({
  header,
  children,
  offlineMessage,
  getActions: getCustomActions,
  canOpenEntries = true,
  ...listOptions
}: EntryBrowserProps): ReactElement {
  const { list } = listOptions;
  const selection = useMultiSelect(list);
  const getStandardActions = useEntryActions();
  const openEntry = useOpenEntry(list);
  const openFolder = useOpenFolder();
  const openOverlay = useOpenOverlay();
  const getActions = getCustomActions ?? getStandardActions;
  const showsLoadFailure = !list.entries && Boolean(list.error);

  function getLocationActions({ parentId }: FileEntry): EntryAction[] {
    if (!parentId || list.folder || !canOpenEntries) return [];
    return [
      { label: 'Show in folder', icon: 'folder-open-outline', onPress: () => openFolder(parentId) },
    ];
  }

  function showActions(entry: FileEntry): void {
    const selectAction: EntryAction = {
      label: 'Select',
      icon: 'checkmark-circle-outline',
      onPress: () => selection.toggleEntry(entry),
    };
    const actions = [selectAction, ...getLocationActions(entry), ...getActions([entry])];
    openOverlay(<MenuSheet title={getDisplayName(entry)} actions={actions} />);
  }

  return (
    <Screen>
      {selection.isSelecting && (
        <SelectionHeader
          selectedCount={selection.selectedEntries.length}
          onClear={selection.clearSelection}
          onSelectAll={selection.selectAll}
        />
      )}
      <View style={selection.isSelecting && { display: 'none' }}>{header}</View>
      {children}
      {!showsLoadFailure && (
        <StatusBanners offlineMessage={offlineMessage}>
          <RetryBanner error={list.error} onRetry={list.refreshList} />
        </StatusBanners>
      )}
      <EntryList
        {...listOptions}
        selection={selection}
        onOpen={canOpenEntries ? openEntry : showActions}
        onShowActions={showActions}
      />
      {selection.isSelecting && <SelectionBar selection={selection} getActions={getActions} />}
    </Screen>
  );
}
