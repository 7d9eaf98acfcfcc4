import { Image } from 'expo-image';
import type { ImageCache } from '../imageCache';

export const imageCache: ImageCache = {
  async clearImages() {
    const results = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    return results.every((isCleared) => isCleared);
  },
};
