import { useStore } from 'zustand';
import type { BackupConfig } from '@/stores/backupStores';
import { useSession } from '../useSession';

export function useBackupConfig(): BackupConfig {
  return useStore(useSession().photoBackup.configStore);
}
