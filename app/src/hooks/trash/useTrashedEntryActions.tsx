import type { FileEntry } from '@hayloft/contract/entries';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { describeEntries } from '@/utils/formatting';
import { useOpenFolder } from '../entries/useOpenFolder';
import { getSingleEntry, type GetEntryActions } from '../entryActions/EntryAction';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export function useTrashedEntryActions(): GetEntryActions {
  const { catalog, entryCommands, trashCatalog } = useSession();
  const { showToast, showError } = useToast();
  const openOverlay = useOpenOverlay();
  const openFolder = useOpenFolder();

  /** The server chooses another folder when the original one is gone. */
  function showRestoredEntry(entry: FileEntry): void {
    const { parentId } = catalog.getEntry(entry.id) ?? entry;
    if (parentId) openFolder(parentId);
  }

  async function restoreEntries(entries: FileEntry[]): Promise<void> {
    await entryCommands.restoreEntries(entries);
    const entry = getSingleEntry(entries);
    showToast(
      `Restored ${describeEntries(entries)}`,
      entry && { label: 'Show', onPress: () => showRestoredEntry(entry) },
    );
  }

  async function purgeEntries(entries: FileEntry[]): Promise<void> {
    await trashCatalog.purgeEntries(entries);
    showToast(`Deleted ${describeEntries(entries)} forever`);
  }

  function confirmPurge(entries: FileEntry[], onPurged?: () => void): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title="Delete forever?"
        message={`You won't be able to restore ${describeEntries(entries)}.`}
        confirmLabel="Delete"
        onConfirm={() => purgeEntries(entries).then(onPurged)}
      />,
    );
  }

  return (entries, onComplete) => [
    {
      label: 'Restore',
      icon: 'arrow-undo-outline',
      onPress: () => restoreEntries(entries).then(onComplete).catch(showError),
    },
    {
      label: 'Delete forever',
      icon: 'trash-outline',
      isDestructive: true,
      requiresConnection: true,
      onPress: () => confirmPurge(entries, onComplete),
    },
  ];
}
