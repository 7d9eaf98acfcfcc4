import type { BackupPlatform } from '../../groups/backup';

export function createBackupAdapters(): BackupPlatform {
  return {};
}
