import { canReadLibrary } from '@/platform/photoLibrary';
import type { BackupConfig, BackupState } from '@/stores/backupStores';
import type { ConnectionState } from '../ConnectionMonitor';

type WaitReason = 'paused' | 'waitingForServer' | 'waitingForWifi';

export type BackupStatus =
  | 'off'
  | 'needsPermission'
  | WaitReason
  | 'error'
  | 'checking'
  | 'uploading'
  | 'pending'
  | 'incomplete'
  | 'upToDate';

/** Returns the reason for which no upload may run now, or null. */
export function getWaitReason(
  { isPaused, wifiOnly }: BackupConfig,
  { isOnline, networkType }: ConnectionState,
): WaitReason | null {
  if (isPaused) return 'paused';
  if (wifiOnly && networkType !== 'wifi') return 'waitingForWifi';
  return isOnline ? null : 'waitingForServer';
}

export function getBackupStatus(
  config: BackupConfig,
  { permission, activity, counts, errorMessage }: BackupState,
  connection: ConnectionState,
): BackupStatus {
  if (config.destFolderId === null) return 'off';
  if (!canReadLibrary(permission)) return 'needsPermission';
  const waitReason = getWaitReason(config, connection);
  if (waitReason === 'paused' || (waitReason && counts.pending > 0)) return waitReason;
  if (activity !== 'idle') return activity === 'uploading' ? 'uploading' : 'checking';
  if (errorMessage !== null) return 'error';
  if (counts.pending > 0) return 'pending';
  return counts.failed > 0 ? 'incomplete' : 'upToDate';
}

/** True while backup is working, or will continue with no action by the user. */
export function isInProgress(status: BackupStatus): boolean {
  const statuses: BackupStatus[] = [
    'checking',
    'uploading',
    'pending',
    'waitingForServer',
    'waitingForWifi',
  ];
  return statuses.includes(status);
}
