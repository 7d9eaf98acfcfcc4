import type { ViewerPlatform } from '@/platform/groups/viewer';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export function createViewerBrowserAdapters(_platform: FakePlatform): Partial<ViewerPlatform> {
  return {};
}
