import type { ViewerPlatform } from '../../groups/viewer';

export function createViewerAdapters(): ViewerPlatform {
  return {};
}
