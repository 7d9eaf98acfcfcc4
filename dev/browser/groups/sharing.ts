import type { SharingPlatform } from '@/platform/groups/sharing';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { browserDatePicker } from '../browserDatePicker';

export function createSharingBrowserAdapters(_platform: FakePlatform): Partial<SharingPlatform> {
  return { datePicker: browserDatePicker };
}
