import type { SharingPlatform } from '../../groups/sharing';
import { datePicker } from '../datePicker';
import { shareDialog } from '../shareDialog';
import { createSystemNotifications } from '../systemNotifications';
import { openWebSocket } from '../webSocket';

export function createSharingAdapters(): SharingPlatform {
  return {
    datePicker,
    shareDialog,
    openWebSocket,
    systemNotifications: createSystemNotifications(),
  };
}
