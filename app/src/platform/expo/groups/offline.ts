import type { OfflinePlatform } from '../../groups/offline';

export function createOfflineAdapters(): OfflinePlatform {
  return {};
}
