import { BackupFailuresScreen } from '@/screens/BackupFailuresScreen';
import { FocusedBackupScreen } from '@/screens/FocusedBackupScreen';

export type BackupParamList = { FocusedBackup: undefined; BackupFailures: undefined };

/** Maps each route name of BackupParamList to its screen component. */
export const BACKUP_SCREENS = {
  FocusedBackup: FocusedBackupScreen,
  BackupFailures: BackupFailuresScreen,
};
