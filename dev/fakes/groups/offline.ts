import { FakeImageCache } from '../FakeImageCache';
import type { BaseFakes } from './BaseFakes';

export function createOfflineFakes({ fileSystem, lifecycle }: BaseFakes) {
  return { imageCache: new FakeImageCache(fileSystem, lifecycle) };
}
