import type { FileEntry } from '@hayloft/contract/entries';
import { DownloadDialog } from '@/components/DownloadDialog';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenOverlay } from '../useOverlays';

export function useOpenEntry(): (entry: FileEntry) => void {
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();
  return (entry) => {
    if (entry.isFolder) pushScreen('Folder', { folderId: entry.id, name: entry.name });
    else openOverlay(<DownloadDialog content={getRemoteContent(entry)} intent="open" />);
  };
}
