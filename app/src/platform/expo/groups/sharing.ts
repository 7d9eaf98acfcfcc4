import type { SharingPlatform } from '../../groups/sharing';
import { datePicker } from '../datePicker';

export function createSharingAdapters(): SharingPlatform {
  return { datePicker };
}
