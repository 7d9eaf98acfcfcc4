import { useStore } from 'zustand';
import type { IconName } from '@/constants/icons';
import type { ThemeColors } from '@/constants/themes';
import type { ConnectionState } from '@/services/ConnectionMonitor';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatCount, formatNumber } from '@/utils/formatting';
import { useSession } from '../useSession';

interface SyncStatusDescription {
  text: string;
  icon: IconName;
  color: keyof ThemeColors;
}

export function useSyncStatus(task: SyncTask): SyncStatusDescription {
  const connection = useStore(useSession().connection.store);
  const { text, icon, color } = describeState(task, connection);
  const showsPendingCount = task.pendingCount > 0 && !task.deletionRequest;
  return {
    icon,
    color,
    text: showsPendingCount ? `${text} · ${formatCount(task.pendingCount, 'item')} left` : text,
  };
}

function describeState(
  task: SyncTask,
  { isOnline, networkType }: ConnectionState,
): SyncStatusDescription {
  if (task.deletionRequest)
    return { text: 'Paused · Needs your answer', icon: 'help-circle-outline', color: 'danger' };
  if (task.status === 'paused')
    return { text: 'Paused', icon: 'pause-outline', color: 'onSurfaceVariant' };
  if (task.status === 'running')
    return { text: 'Syncing', icon: 'swap-vertical', color: 'accentText' };
  if (task.status === 'error')
    return { text: "Can't sync", icon: 'alert-circle-outline', color: 'danger' };
  if (task.activity === 'queued')
    return { text: 'Waiting', icon: 'time-outline', color: 'accentText' };
  if (!isOnline)
    return {
      text: 'Waiting for your server',
      icon: 'cloud-offline-outline',
      color: 'onSurfaceVariant',
    };
  if (task.wifiOnly && networkType !== 'wifi')
    return { text: 'Waiting for Wi-Fi', icon: 'wifi-outline', color: 'onSurfaceVariant' };

  const issues = [];
  if (task.conflictCount > 0) issues.push(formatCount(task.conflictCount, 'conflict'));
  if (task.skippedCount > 0) issues.push(`${formatNumber(task.skippedCount)} skipped`);
  if (issues.length > 0)
    return { text: issues.join(' · '), icon: 'warning-outline', color: 'accentText' };
  return task.syncedTreeVersion
    ? { text: 'Up to date', icon: 'cloud-done-outline', color: 'success' }
    : { text: 'Waiting', icon: 'time-outline', color: 'accentText' };
}
