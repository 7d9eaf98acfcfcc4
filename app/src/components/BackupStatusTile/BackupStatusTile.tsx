import type { ComponentProps, ReactElement } from 'react';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { AssetThumbnail } from '../AssetThumbnail';
import { IconTile } from '../IconTile';

const STATUS_ICONS: Record<BackupStatus, ComponentProps<typeof IconTile>> = {
  off: { name: 'images-outline', color: 'accentText' },
  needsPermission: { name: 'lock-closed-outline', color: 'danger' },
  paused: { name: 'images-outline', color: 'onSurfaceVariant' },
  waitingForServer: { name: 'cloud-offline-outline', color: 'accentText' },
  waitingForWifi: { name: 'wifi-outline', color: 'accentText' },
  error: { name: 'alert-circle-outline', color: 'danger' },
  checking: { name: 'search-outline', color: 'accentText' },
  uploading: { name: 'cloud-upload-outline', color: 'accentText' },
  pending: { name: 'cloud-upload-outline', color: 'accentText' },
  incomplete: { name: 'alert-circle-outline', color: 'danger' },
  upToDate: { name: 'cloud-done-outline', color: 'success' },
};

/** The photo that is being backed up or, between uploads, an icon for the status. */
export function BackupStatusTile({ size }: { size: number }): ReactElement {
  const { status, currentAsset } = useBackupProgress();
  return status === 'uploading' && currentAsset ? (
    <AssetThumbnail assetId={currentAsset.id} size={size} />
  ) : (
    <IconTile {...STATUS_ICONS[status]} size={size} />
  );
}
