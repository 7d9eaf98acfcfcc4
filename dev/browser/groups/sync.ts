import type { SyncPlatform } from '@/platform/groups/sync';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createSyncBrowserAdapters(_platform: FakePlatform): Partial<SyncPlatform> {
  return {};
}
