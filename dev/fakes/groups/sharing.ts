import { FakePush } from '../../FakePush';
import { fakeDatePicker } from '../fakeDatePicker';
import { FakeShareDialog } from '../FakeShareDialog';
import { FakeSystemNotifications } from '../FakeSystemNotifications';
import { openIdleWebSocket } from '../idleWebSocket';
import type { BaseFakes } from './BaseFakes';

export function createSharingFakes(_base: BaseFakes) {
  return {
    datePicker: fakeDatePicker,
    shareDialog: new FakeShareDialog(),
    openWebSocket: openIdleWebSocket,
    systemNotifications: new FakeSystemNotifications(),
    pushService: new FakePush(),
  };
}
