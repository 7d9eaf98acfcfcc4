import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import type { EntryAction } from '../entryActions/EntryAction';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface SyncTaskActions {
  /** Resume, or Sync now and Pause. The first one starts a run. */
  runActions: EntryAction[];
  deleteAction: EntryAction;
}

export function useSyncTaskActions({ id, localName, isPaused }: SyncTask): SyncTaskActions {
  const { folderSync, connection } = useSession();
  const { showToast, showError } = useToast();
  const openOverlay = useOpenOverlay();

  async function startSync(): Promise<void> {
    const isOnline = connection.isOnline || (await connection.checkConnection());
    if (!isOnline) showToast('Server unreachable');
    else if (!folderSync.canRunTask(id)) showToast('This task syncs only on Wi-Fi');
    else await folderSync.runTask(id);
  }

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title={`Stop syncing “${localName}”?`}
        message="The files stay on this phone and on your server."
        confirmLabel="Stop syncing"
        isDestructive
        onConfirm={() => folderSync.deleteTask(id)}
      />,
    );
  }

  function listRunActions(): EntryAction[] {
    if (isPaused) {
      return [
        {
          label: 'Resume',
          icon: 'play-outline',
          onPress: () => folderSync.resumeTask(id).catch(showError),
        },
      ];
    }
    return [
      { label: 'Sync now', icon: 'refresh', onPress: startSync },
      {
        label: 'Pause',
        icon: 'pause-outline',
        onPress: () => folderSync.pauseTask(id).catch(showError),
      },
    ];
  }

  return {
    runActions: listRunActions(),
    deleteAction: {
      label: 'Delete task',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  };
}
