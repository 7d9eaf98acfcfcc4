import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { EntryBrowser } from '@/components/EntryBrowser';
import { StackHeader } from '@/components/Header';
import { useExportActions } from '@/hooks/entryActions/useExportActions';
import { useOfflineActions } from '@/hooks/entryActions/useOfflineActions';
import { getOfflineSectionTitle, useOfflineList } from '@/hooks/offline/useOfflineList';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatSize } from '@/utils/formatting';
import { OfflineSummary } from './OfflineSummary';

export function OfflineFilesScreen(): ReactElement {
  const { offlineIndex } = useSession();
  const list = useOfflineList();
  const getExportActions = useExportActions();
  const getOfflineActions = useOfflineActions();

  function getDetail({ id, parentId, isFolder }: FileEntry): string {
    const record = offlineIndex.getRecord(id);
    if (!record) return '';
    const { fileCount, sizeBytes } = offlineIndex.tree.getSubtreeTotals(record);
    const size = formatSize(sizeBytes);
    if (isFolder) return `${formatCount(fileCount, 'file')} · ${size}`;
    if (record.error) return `${size} · ${record.error}`;
    if (record.isUnknownToServer) return `${size} · Your server doesn't have this version`;
    if (record.copy?.preview === 'postponed') return `${size} · No offline preview yet`;
    const folder = offlineIndex.getRecord(parentId ?? '')?.entry;
    return folder ? `${size} · In ${folder.name}` : size;
  }

  return (
    <EntryBrowser
      list={list}
      header={<StackHeader title="Offline files" />}
      offlineMessage="Files with a green check mark still open."
      getDetail={getDetail}
      getSectionTitle={(entry) => getOfflineSectionTitle(offlineIndex.getRecord(entry.id))}
      getActions={(entries) => [...getExportActions(entries), ...getOfflineActions(entries)]}
      emptyState={{
        icon: 'download-outline',
        title: 'No offline files',
        message:
          'Choose “Make available offline” for a file or folder to open it without a connection.',
      }}
    >
      {Boolean(list.entries?.length) && <OfflineSummary onRetry={list.refreshList} />}
    </EntryBrowser>
  );
}
