import type { Notification } from '@hayloft/contract/notifications';
import pLimit from 'p-limit';
import { fetchPushBacklog } from '@/api/notifications';
import type { Unsubscribe } from '@/platform/device';
import type { PushHandler, PushService } from '@/platform/push';
import { getBackoffDelayMs } from '@/utils/async';
import { logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { SessionCore } from '../createSessionCore';
import type { EventSocket } from './EventSocket';

const DELIVERED_IDS_KEY = 'push/deliveredIds';
/** Far more than the server's backlog holds. */
const MAX_DELIVERED_IDS = 500;

/** Receives events from the socket, and from the server's backlog after a gap. Delivers each once. */
export class SocketPushService implements PushService {
  private readonly handlers = new Set<PushHandler>();
  private readonly runExclusively = pLimit(1);
  private readonly retryTimer: Timer;
  /** Undefined while unregistered. */
  private pushToken: string | undefined;

  constructor(
    private readonly session: SessionCore,
    socket: EventSocket,
  ) {
    this.retryTimer = new Timer(session.platform.clock);
    this.pushToken = session.account.pushToken;
    socket.subscribe((event) => {
      if (event.type === 'ready') this.deliverBacklogWithRetry();
      if (event.type === 'notification_added')
        this.deliverEvent(event.notification).catch(logError);
    });
    session.backgroundWork.addJob((signal) => this.deliverBacklog(signal));
    session.lifetime.addCleanup(() => this.retryTimer.cancelCallback());
    // Waits for a running delivery, which would otherwise show a notification after a sign-out.
    session.lifetime.addCleanup(() => this.runExclusively(() => this.handlers.clear()));
  }

  async register(): Promise<string> {
    this.pushToken ??= this.session.platform.createUuid();
    return this.pushToken;
  }

  onEvent(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    this.pushToken = undefined;
  }

  /** Retries while the app is online. After an outage, the next `ready` event does. */
  private deliverBacklogWithRetry(failureCount = 0): void {
    const { connection, lifetime } = this.session;
    this.deliverBacklog().catch(() => {
      if (!connection.isOnline || lifetime.signal.aborted) return;
      this.retryTimer.scheduleCallback(getBackoffDelayMs(failureCount + 1), () =>
        this.deliverBacklogWithRetry(failureCount + 1),
      );
    });
  }

  private async deliverBacklog(signal?: AbortSignal): Promise<void> {
    for (const event of await fetchPushBacklog(this.session.api, signal))
      await this.deliverEvent(event);
  }

  private deliverEvent(event: Notification): Promise<void> {
    const { storage, lifetime } = this.session;
    return this.runExclusively(async () => {
      if (lifetime.signal.aborted || !this.pushToken) return;
      const deliveredIds = (await storage.getValue<string[]>(DELIVERED_IDS_KEY)) ?? [];
      if (deliveredIds.includes(event.id)) return;
      for (const handleEvent of this.handlers) await handleEvent(event);
      await storage.setValue(
        DELIVERED_IDS_KEY,
        [...deliveredIds, event.id].slice(-MAX_DELIVERED_IDS),
      );
    });
  }
}
