import type { LockPlatform } from '../../groups/lock';

export function createLockAdapters(): LockPlatform {
  return {};
}
