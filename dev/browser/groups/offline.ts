import type { OfflinePlatform } from '@/platform/groups/offline';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createOfflineBrowserAdapters(_platform: FakePlatform): Partial<OfflinePlatform> {
  return {};
}
