import type { FileEntry } from '@hayloft/contract/entries';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/themes';
import type { EntryListState } from '@/hooks/entries/useEntryList';
import type { MultiSelect } from '@/hooks/entries/useMultiSelect';
import { useLabels } from '@/hooks/labels/useLabels';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSession } from '@/hooks/useSession';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { formatEntryDetail } from '@/utils/formatting';
import { CardList } from '../CardList';
import { EntryRow, EntryTile } from '../EntryItem';
import { ListHeading } from '../ListHeading';
import { LoadStatus } from '../LoadStatus';
import { StatusMessage, type StatusMessageProps } from '../StatusMessage';
import { NextPageFooter } from './NextPageFooter';
import { styles } from './styles';

const MIN_TILE_WIDTH = 112;
/** With a tile's own margin, the grid lines up with the header. */
const GRID_PADDING = SPACING.md - SPACING.xs;

export interface EntryListOptions {
  list: EntryListState;
  emptyState: StatusMessageProps;
  view?: 'list' | 'grid';
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  /** Replaces the size and time below an entry's name. */
  getDetail?(entry: FileEntry): string;
  /** In list view, groups consecutive entries that have the same title. */
  getSectionTitle?(entry: FileEntry): string;
}

interface EntryListProps extends EntryListOptions {
  selection: MultiSelect;
  onOpen(entry: FileEntry): void;
  onShowActions(entry: FileEntry): void;
}

export function EntryList({
  list,
  emptyState,
  view = 'list',
  scrollResetKey,
  getDetail,
  getSectionTitle,
  selection,
  onOpen,
  onShowActions,
}: EntryListProps): ReactElement {
  const { platform, labelCatalog } = useSession();
  const allLabels = useLabels();
  const { contentInset } = useTabBarLayout();
  const { width } = useWindowDimensions();
  const openEntry = useStableCallback(onOpen);
  const showActions = useStableCallback(onShowActions);
  const { entries } = list;

  const listRef = useRef<FlashListRef<FileEntry>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  const refreshControl = useRefreshControl(() =>
    Promise.all([list.refreshList(), labelCatalog.refreshLabels()]),
  );

  if (!entries || (entries.length === 0 && !list.hasMore)) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.statusContent, { paddingBottom: contentInset }]}
      >
        {entries ? (
          <StatusMessage {...emptyState} />
        ) : (
          <LoadStatus error={list.error} onRetry={list.refreshList} />
        )}
      </ScrollView>
    );
  }

  const Item = view === 'grid' ? EntryTile : EntryRow;
  const columnCount = view === 'grid' ? Math.max(2, Math.floor(width / MIN_TILE_WIDTH)) : 1;

  const renderEntry = ({
    item: entry,
    index,
  }: {
    item: FileEntry;
    index: number;
  }): ReactElement => {
    const previousEntry = entries[index - 1];
    const sectionTitle = getSectionTitle?.(entry);
    const startsSection = sectionTitle !== (previousEntry && getSectionTitle?.(previousEntry));
    return (
      <>
        {sectionTitle !== undefined && startsSection && <ListHeading title={sectionTitle} />}
        <Item
          entry={entry}
          detail={getDetail?.(entry) ?? formatEntryDetail(entry, platform.clock.getTime())}
          allLabels={allLabels}
          isSelecting={selection.isSelecting}
          isSelected={selection.selectedIds.has(entry.id)}
          onOpen={openEntry}
          onToggle={selection.toggleEntry}
          onShowActions={showActions}
        />
      </>
    );
  };

  return (
    <CardList
      key={columnCount}
      ref={listRef}
      testID="entry-list"
      data={entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      onEndReached={list.error ? undefined : list.loadNextPage}
      onEndReachedThreshold={3}
      ListFooterComponent={<NextPageFooter list={list} />}
      refreshControl={refreshControl}
      paddingHorizontal={view === 'grid' ? GRID_PADDING : undefined}
    />
  );
}
