import type { BaseSession } from '../createSession';
import { NotificationInbox } from '../notifications/NotificationInbox';
import { EventSocket } from '../push/EventSocket';
import { PushRegistration } from '../push/PushRegistration';
import { routeSocketEvents } from '../push/socketEvents';
import { SocketPushService } from '../push/SocketPushService';
import { ShareService } from '../shares/ShareService';

export interface SharingServices {
  shareService: ShareService;
  eventSocket: EventSocket;
  notificationInbox: NotificationInbox;
  pushRegistration: PushRegistration;
}

export async function startSharingServices(session: BaseSession): Promise<SharingServices> {
  const notificationInbox = new NotificationInbox(session);
  await notificationInbox.start();

  const eventSocket = new EventSocket(session);
  const pushService = session.platform.pushService ?? new SocketPushService(session, eventSocket);
  session.lifetime.addCleanup(
    pushService.onEvent((event) => notificationInbox.showPushEvent(event)),
  );
  routeSocketEvents(eventSocket, notificationInbox, session);
  eventSocket.start();

  return {
    shareService: new ShareService(session),
    eventSocket,
    notificationInbox,
    pushRegistration: new PushRegistration(session, pushService),
  };
}
