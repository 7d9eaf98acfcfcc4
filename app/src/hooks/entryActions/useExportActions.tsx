import { DownloadDialog } from '@/components/DownloadDialog';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useOpenOverlay } from '../useOverlays';
import { getSingleEntry, type GetEntryActions } from './EntryAction';

export function useExportActions(): GetEntryActions {
  const openOverlay = useOpenOverlay();
  return (entries) => {
    const entry = getSingleEntry(entries);
    if (!entry || entry.isFolder) return [];
    const content = getRemoteContent(entry);
    return [
      {
        label: 'Download',
        icon: 'cloud-download-outline',
        onPress: () => openOverlay(<DownloadDialog content={content} intent="save" />),
      },
      {
        label: 'Open in',
        icon: 'open-outline',
        onPress: () => openOverlay(<DownloadDialog content={content} intent="open" />),
      },
    ];
  };
}
