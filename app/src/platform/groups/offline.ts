import type { ImageCache } from '../imageCache';

export interface OfflinePlatform {
  imageCache: ImageCache;
}
