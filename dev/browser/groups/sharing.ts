import type { SharingPlatform } from '@/platform/groups/sharing';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createSharingBrowserAdapters(_platform: FakePlatform): Partial<SharingPlatform> {
  return {};
}
