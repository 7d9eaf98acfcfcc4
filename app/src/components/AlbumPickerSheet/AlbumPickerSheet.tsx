import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAlbums, type AlbumWithCover } from '@/hooks/backup/useAlbums';
import { useCloseOverlay } from '@/hooks/useOverlays';
import { formatCount } from '@/utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LoadingIndicator, StatusMessage } from '../StatusMessage';
import { Sheet } from '../Sheet';
import { AlbumRow } from './AlbumRow';
import { styles } from './styles';

interface AlbumPickerSheetProps {
  /** Null selects the whole library. */
  initialAlbumIds: string[] | null;
  onSubmit(albumIds: string[] | null): void;
}

export function AlbumPickerSheet({
  initialAlbumIds,
  onSubmit,
}: AlbumPickerSheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  const { data: albums, error, reloadData } = useAlbums();
  const [selectedIds, setSelectedIds] = useState(initialAlbumIds);
  const albumIds = selectedIds?.filter((id) => albums?.some((album) => album.id === id)) ?? null;

  function toggleAlbumId(albumId: string): void {
    const otherIds = albumIds?.filter((id) => id !== albumId) ?? [];
    setSelectedIds(albumIds?.includes(albumId) ? otherIds : [...otherIds, albumId]);
  }

  function saveSelection(): void {
    onSubmit(albumIds);
    closeOverlay();
  }

  function renderFooter(): ReactElement {
    if (error) {
      const action = { label: 'Retry', onPress: reloadData };
      return (
        <StatusMessage
          icon="alert-circle-outline"
          title="Couldn't load your albums"
          action={action}
        />
      );
    }
    if (!albums) return <LoadingIndicator />;
    return (
      <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
        Hidden and locked photos are never backed up.
      </AppText>
    );
  }

  return (
    <Sheet isTall title="Albums to back up" hasUnsavedInput={selectedIds !== initialAlbumIds}>
      <View style={styles.list}>
        <BottomSheetFlatList<AlbumWithCover>
          data={albums}
          extraData={selectedIds}
          keyExtractor={(album) => album.id}
          ListHeaderComponent={
            <AlbumRow
              title="All photos"
              detail="Including new albums"
              coverAssetId={null}
              isChecked={albumIds === null}
              onPress={() => setSelectedIds(albumIds === null ? [] : null)}
            />
          }
          renderItem={({ item: album }) => (
            <AlbumRow
              title={album.title}
              detail={formatCount(album.assetCount, 'item')}
              coverAssetId={album.coverAssetId}
              isChecked={albumIds?.includes(album.id) ?? false}
              onPress={() => toggleAlbumId(album.id)}
            />
          )}
          ListFooterComponent={renderFooter()}
          contentContainerStyle={styles.listContent}
        />
      </View>
      <Button label="Save" isDisabled={albumIds?.length === 0} onPress={saveSelection} />
    </Sheet>
  );
}
