import type { SyncPlatform } from '@/platform/groups/sync';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { createSampleDirectoryAccess } from '../sampleDirectories';

export function createSyncBrowserAdapters(platform: FakePlatform): Partial<SyncPlatform> {
  return { directoryAccess: createSampleDirectoryAccess(platform.directoryAccess) };
}
