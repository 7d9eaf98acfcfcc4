import type { FileEntry } from '@hayloft/contract/entries';
import { isGalleryEntry } from '@/utils/gallery';
import { useAppNavigation } from '../useAppNavigation';
import type { EntryListState } from './useEntryList';

/** With `list`, the viewer swipes through that list's photos and videos. */
export function useOpenEntry(
  list?: Pick<EntryListState, 'entries' | 'folder'>,
): (entry: FileEntry) => void {
  const { pushScreen } = useAppNavigation();
  return (entry) => {
    const fileId = entry.id;
    if (entry.isFolder) return pushScreen('Folder', { folderId: entry.id, name: entry.name });
    if (!isGalleryEntry(entry)) return pushScreen('Viewer', { fileId });
    if (list?.folder) return pushScreen('Viewer', { fileId, folderId: list.folder.id });
    const galleryIds = list?.entries?.filter(isGalleryEntry).map(({ id }) => id);
    return pushScreen('Viewer', { fileId, galleryIds });
  };
}
