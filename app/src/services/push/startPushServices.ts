import type { SessionCore } from '../createSessionCore';
import { NotificationInbox } from '../notifications/NotificationInbox';
import { EventSocket } from './EventSocket';
import { PushRegistration } from './PushRegistration';
import { routeSocketEvents } from './socketEvents';
import { SocketPushService } from './SocketPushService';

export interface PushServices {
  eventSocket: EventSocket;
  notificationInbox: NotificationInbox;
  pushRegistration: PushRegistration;
}

export async function startPushServices(core: SessionCore): Promise<PushServices> {
  const notificationInbox = new NotificationInbox(core);
  await notificationInbox.start();

  const eventSocket = new EventSocket(core);
  const pushService = core.platform.pushService ?? new SocketPushService(core, eventSocket);
  core.lifetime.addCleanup(pushService.onEvent((event) => notificationInbox.showPushEvent(event)));
  routeSocketEvents(eventSocket, notificationInbox, core);
  eventSocket.start();

  return {
    eventSocket,
    notificationInbox,
    pushRegistration: new PushRegistration(core, pushService),
  };
}
