import type { SharingPlatform } from '@/platform/groups/sharing';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { browserDatePicker } from '../browserDatePicker';
import { openBrowserWebSocket } from '../browserWebSocket';

export function createSharingBrowserAdapters(_platform: FakePlatform): Partial<SharingPlatform> {
  return {
    datePicker: browserDatePicker,
    shareDialog: { shareUrl: async (url) => void window.open(url) },
    openWebSocket: openBrowserWebSocket,
    pushService: undefined,
  };
}
