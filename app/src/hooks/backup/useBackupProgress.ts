import { useStore } from 'zustand';
import { getBackupStatus, type BackupStatus } from '@/services/backup/backupStatus';
import { describeBackup } from '@/services/backup/describeBackup';
import { getTotalCount, type BackupState } from '@/stores/backupStores';
import { useSession } from '../useSession';
import { useBackupConfig } from './useBackupConfig';

interface BackupProgress extends BackupState {
  status: BackupStatus;
  title: string;
  detail: string;
  /** The share of the selected assets that is on the server. */
  fraction: number;
}

/** Re-renders its component after every asset. */
export function useBackupProgress(): BackupProgress {
  const { photoBackup, connection } = useSession();
  const state = useStore(photoBackup.stateStore);
  const status = getBackupStatus(useBackupConfig(), state, useStore(connection.store));
  const fraction = state.counts.uploaded / Math.max(1, getTotalCount(state.counts));
  return { ...state, ...describeBackup(status, state), status, fraction };
}
