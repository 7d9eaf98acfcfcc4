import type { BackupPlatform } from '@/platform/groups/backup';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createBackupBrowserAdapters(_platform: FakePlatform): Partial<BackupPlatform> {
  return {};
}
