import type { OfflinePlatform } from '@/platform/groups/offline';
import type { FakePlatform } from '../../fakes/createFakePlatform';

const PHONE_CAPACITY_BYTES = 32e9;

export function createOfflineBrowserAdapters(platform: FakePlatform): Partial<OfflinePlatform> {
  platform.fileSystem.capacityBytes = PHONE_CAPACITY_BYTES;
  return {};
}
