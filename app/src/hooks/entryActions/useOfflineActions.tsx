import type { FileEntry } from '@hayloft/contract/entries';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { OfflineRecord } from '@/database/offlineRepository';
import { describeEntries } from '@/utils/formatting';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import type { GetEntryActions } from './EntryAction';

export function useOfflineActions(): GetEntryActions {
  const { connection, offlineFiles, offlineIndex } = useSession();
  const { showToast, showError } = useToast();
  const openOverlay = useOpenOverlay();

  async function pinEntries(entries: FileEntry[]): Promise<void> {
    const { downloader } = offlineFiles;
    const entryIds = entries.map((entry) => entry.id);
    const subject = describeEntries(entries);
    await offlineFiles.pinEntries(entries);
    if (!connection.isOnline) {
      showToast(`${subject} will download when you're back online`);
    } else if (entryIds.every((entryId) => downloader.isNetworkAllowed(entryId))) {
      showToast(`Making ${subject} available offline`);
    } else {
      showToast(`${subject} will download on Wi-Fi`, {
        label: 'Download now',
        onPress: () => downloader.allowMobileDataOnce(entryIds),
      });
    }
  }

  async function removePins(pins: OfflineRecord[]): Promise<void> {
    await offlineFiles.unpinEntries(pins.map(({ entry }) => entry.id));
    showToast(`Removed ${describeRecords(pins)} from this phone`);
  }

  function requestRemoval(entries: FileEntry[], onRemoved?: () => void): void {
    const pins = offlineFiles.listIncludingPins(entries.map((entry) => entry.id));
    const warning = getRemovalWarning(entries, pins);
    if (!warning) removePins(pins).then(onRemoved).catch(showError);
    else
      openOverlay(
        <ConfirmDialog
          isDestructive
          {...warning}
          confirmLabel="Remove"
          onConfirm={() => removePins(pins).then(onRemoved)}
        />,
      );
  }

  return (entries, onComplete) => [
    entries.every((entry) => offlineIndex.getRecord(entry.id))
      ? {
          label: entries.length === 1 ? 'Remove offline copy' : 'Remove offline copies',
          shortLabel: 'Online only',
          icon: 'cloud-outline',
          onPress: () => requestRemoval(entries, onComplete),
        }
      : {
          label: 'Make available offline',
          shortLabel: 'Offline',
          icon: 'download-outline',
          onPress: () => pinEntries(entries).then(onComplete).catch(showError),
        },
  ];
}

function getRemovalWarning(
  entries: FileEntry[],
  pins: OfflineRecord[],
): { title: string; message: string } | null {
  const onlyCopies = pins.filter((pin) => pin.isUnknownToServer);
  if (onlyCopies.length > 0) {
    return {
      title: 'Remove the only copy?',
      message: `Your server doesn't have this version of ${describeRecords(onlyCopies)}. To keep it, choose Download first.`,
    };
  }
  const selectedIds = new Set(entries.map((entry) => entry.id));
  const enclosingFolders = pins.filter(({ entry }) => !selectedIds.has(entry.id));
  if (enclosingFolders.length === 0) return null;
  return {
    title: 'Remove the whole folder?',
    message: `This is offline as part of ${describeRecords(enclosingFolders)}. Everything in it will be removed from this phone, and stays on your server.`,
  };
}

function describeRecords(records: OfflineRecord[]): string {
  return describeEntries(records.map((record) => record.entry));
}
