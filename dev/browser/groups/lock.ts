import type { LockPlatform } from '@/platform/groups/lock';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createLockBrowserAdapters(_platform: FakePlatform): Partial<LockPlatform> {
  return {};
}
