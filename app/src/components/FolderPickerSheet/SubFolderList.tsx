import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import type { EntryListState } from '@/hooks/entries/useEntryList';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardRow } from '../CardRow';
import { NextPageFooter } from '../EntryList';
import { EntryThumbnail } from '../EntryThumbnail';
import { LoadStatus } from '../LoadStatus';
import { styles } from './styles';

interface SubFolderListProps {
  list: EntryListState;
  onOpen(folder: FileEntry): void;
  /** Adds a New folder button above the rows. */
  onCreate?(): void;
}

export function SubFolderList({ list, onOpen, onCreate }: SubFolderListProps): ReactElement {
  // A folder lists its sub-folders first, so all of them are loaded once a file appears.
  const mayHaveMoreFolders = !list.folder || list.entries?.at(-1)?.isFolder === true;

  function renderEmptyState(): ReactElement {
    if (!list.entries) return <LoadStatus error={list.error} onRetry={list.refreshList} />;
    return (
      <AppText color="onSurfaceVariant" style={styles.emptyText}>
        No folders in here
      </AppText>
    );
  }

  return (
    <BottomSheetFlatList<FileEntry>
      data={list.entries?.filter((entry) => entry.isFolder)}
      keyExtractor={(folder) => folder.id}
      renderItem={({ item: folder }) => (
        <CardRow
          leading={<EntryThumbnail entry={folder} size={40} iconSize={22} />}
          title={folder.name}
          pressProps={{ onPress: () => onOpen(folder) }}
        />
      )}
      onEndReached={mayHaveMoreFolders && !list.error ? list.loadNextPage : undefined}
      ListHeaderComponent={
        onCreate && <Button variant="text" icon="add" label="New folder" onPress={onCreate} />
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={mayHaveMoreFolders ? <NextPageFooter list={list} /> : null}
      contentContainerStyle={styles.listContent}
    />
  );
}
