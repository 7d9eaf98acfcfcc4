import type { BackupPlatform } from '../../groups/backup';
import { photoLibrary } from '../photoLibrary';
import { wakeLock } from '../wakeLock';

export function createBackupAdapters(): BackupPlatform {
  return { photoLibrary, wakeLock };
}
