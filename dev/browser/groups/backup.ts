import type { BackupPlatform } from '@/platform/groups/backup';
import { logError } from '@/utils/errors';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { addSamplePhotos } from '../samplePhotos';

export function createBackupBrowserAdapters(platform: FakePlatform): Partial<BackupPlatform> {
  addSamplePhotos(platform.photoLibrary).catch(logError);
  return {};
}
