import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { DARK_THEME } from '@/constants/themes';
import { useFolderList } from '@/hooks/entries/useFolderList';
import { useEntriesById } from '@/hooks/viewer/useEntriesById';
import { useEntryRevalidation } from '@/hooks/viewer/useEntryRevalidation';
import type { ScreenProps, ViewerParams } from '@/navigation/routes';
import { AppThemeContext } from '@/providers/contexts';
import { isGalleryEntry } from '@/utils/gallery';
import { Viewer } from './Viewer';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactElement {
  const { fileId, folderId } = route.params;
  const isFocused = useIsFocused();
  // From iOS 26, a swipe anywhere on the screen goes back by default.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <AppThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {folderId ? (
        <FolderViewer fileId={fileId} folderId={folderId} />
      ) : (
        <FileViewer {...route.params} />
      )}
    </AppThemeContext>
  );
}

function FolderViewer({ fileId, folderId }: { fileId: string; folderId: string }): ReactElement {
  const list = useFolderList(folderId);
  const entries = useMemo(() => list.entries?.filter(isGalleryEntry) ?? [], [list.entries]);
  return (
    <Viewer
      entries={entries}
      initialId={fileId}
      error={list.error}
      onRetry={list.refreshList}
      onLoadMore={list.hasMore ? list.loadNextPage : undefined}
    />
  );
}

function FileViewer({ fileId, galleryIds, commentNotificationId }: ViewerParams): ReactElement {
  const entries = useEntriesById(useMemo(() => galleryIds ?? [fileId], [galleryIds, fileId]));
  const request = useEntryRevalidation(fileId);
  return (
    <Viewer
      entries={entries}
      initialId={fileId}
      error={request.error}
      onRetry={request.reloadData}
      showsComments={commentNotificationId !== undefined}
    />
  );
}
