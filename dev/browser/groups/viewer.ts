import type { ViewerPlatform } from '@/platform/groups/viewer';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { createBrowserMedia } from '../browserMedia';

export function createViewerBrowserAdapters(platform: FakePlatform): Partial<ViewerPlatform> {
  return createBrowserMedia(platform.fileSystem);
}
