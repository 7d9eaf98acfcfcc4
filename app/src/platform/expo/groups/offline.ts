import type { OfflinePlatform } from '../../groups/offline';
import { imageCache } from '../imageCache';

export function createOfflineAdapters(): OfflinePlatform {
  return { imageCache };
}
