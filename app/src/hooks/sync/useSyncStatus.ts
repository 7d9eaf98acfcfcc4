import { useStore } from 'zustand';
import type { ThemeColors } from '@/constants/themes';
import type { ConnectionState } from '@/services/ConnectionMonitor';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatCount, formatNumber } from '@/utils/formatting';
import { useSession } from '../useSession';

interface SyncStatusDescription {
  text: string;
  color: keyof ThemeColors;
}

export function useSyncStatus(task: SyncTask): SyncStatusDescription {
  const connection = useStore(useSession().connection.store);
  const { text, color } = describeState(task, connection);
  const showsPendingCount = task.pendingCount > 0 && !task.deletionRequest;
  return {
    color,
    text: showsPendingCount ? `${text} · ${formatCount(task.pendingCount, 'item')} left` : text,
  };
}

function describeState(
  task: SyncTask,
  { isOnline, networkType }: ConnectionState,
): SyncStatusDescription {
  if (task.deletionRequest) return { text: 'Paused · Needs your answer', color: 'danger' };
  if (task.status === 'paused') return { text: 'Paused', color: 'onSurfaceVariant' };
  if (task.status === 'running') return { text: 'Syncing', color: 'accentText' };
  if (task.status === 'error') return { text: "Can't sync", color: 'danger' };
  if (task.activity === 'queued') return { text: 'Waiting', color: 'accentText' };
  if (!isOnline) return { text: 'Waiting for your server', color: 'onSurfaceVariant' };
  if (task.wifiOnly && networkType !== 'wifi')
    return { text: 'Waiting for Wi-Fi', color: 'onSurfaceVariant' };

  const issues = [];
  if (task.conflictCount > 0) issues.push(formatCount(task.conflictCount, 'conflict'));
  if (task.skippedCount > 0) issues.push(`${formatNumber(task.skippedCount)} skipped`);
  if (issues.length > 0) return { text: issues.join(' · '), color: 'accentText' };
  return task.syncedTreeVersion
    ? { text: 'Up to date', color: 'success' }
    : { text: 'Waiting', color: 'accentText' };
}
