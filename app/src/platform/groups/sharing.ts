import type { DatePicker } from '../datePicker';
import type { PushService, SystemNotifications } from '../push';
import type { ShareDialog } from '../shareDialog';
import type { OpenWebSocket } from '../webSocket';

export interface SharingPlatform {
  datePicker: DatePicker;
  shareDialog: ShareDialog;
  openWebSocket: OpenWebSocket;
  systemNotifications: SystemNotifications;
  /** Replaces the default, which receives events from the account's server over a WebSocket. */
  pushService?: PushService;
}
