import type { SharingPlatform } from '../../groups/sharing';

export function createSharingAdapters(): SharingPlatform {
  return {};
}
