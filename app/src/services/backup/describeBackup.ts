import { getTotalCount, type BackupState } from '@/stores/backupStores';
import { formatCount, formatNumber } from '@/utils/formatting';
import type { BackupStatus } from './backupStatus';

const TITLES: Record<BackupStatus, string> = {
  off: 'Photo backup',
  needsPermission: 'Backup has stopped',
  paused: 'Backup paused',
  waitingForServer: 'Waiting for your server',
  waitingForWifi: 'Waiting for Wi-Fi',
  error: 'Backup has stopped',
  checking: 'Checking your photos',
  uploading: 'Backing up photos',
  pending: 'Ready to back up',
  incomplete: 'Backup incomplete',
  upToDate: 'Backup up to date',
};

/** Returns texts such as "Backing up photos" and "1,284 of 2,040 · about 12 min left". */
export function describeBackup(
  status: BackupStatus,
  state: Pick<BackupState, 'counts' | 'remainingMs'>,
): { title: string; detail: string } {
  return { title: TITLES[status], detail: formatDetail(status, state) };
}

function formatDetail(
  status: BackupStatus,
  { counts, remainingMs }: Pick<BackupState, 'counts' | 'remainingMs'>,
): string {
  const totalCount = getTotalCount(counts);
  const progress = `${formatNumber(counts.uploaded)} of ${formatNumber(totalCount)}`;
  if (status === 'off') return 'Keeps the originals of your photos and videos on your own server';
  if (status === 'needsPermission') return 'No access to your photos';
  if (status === 'uploading')
    return remainingMs === null ? progress : `${progress} · ${formatTimeLeft(remainingMs)}`;
  if (totalCount === 0)
    return status === 'upToDate' ? 'No photos to back up' : 'No photos found yet';
  if (counts.uploaded === totalCount) return `${formatCount(totalCount, 'item')} backed up`;
  return `${progress} · ${formatNumber(totalCount - counts.uploaded)} left`;
}

function formatTimeLeft(remainingMs: number): string {
  const minuteCount = Math.round(remainingMs / 60_000);
  const hourCount = Math.round(minuteCount / 60);
  if (minuteCount < 1) return 'under a minute left';
  if (minuteCount < 90) return `about ${minuteCount} min left`;
  return hourCount < 48
    ? `about ${hourCount} h left`
    : `about ${Math.round(hourCount / 24)} days left`;
}
