import type { SyncPlatform } from '../../groups/sync';

export function createSyncAdapters(): SyncPlatform {
  return {};
}
