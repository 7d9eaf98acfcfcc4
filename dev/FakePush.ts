import type { Notification } from '@hayloft/contract/notifications';
import type { Unsubscribe } from '@/platform/device';
import type { PushHandler, PushService } from '@/platform/push';

/** A PushService whose events come from the test. */
export class FakePush implements PushService {
  /** Null while unregistered. */
  pushToken: string | null = null;
  failsRegistration = false;
  private readonly handlers = new Set<PushHandler>();

  async register(): Promise<string> {
    if (this.failsRegistration) throw new Error('Push registration failed');
    this.pushToken ??= crypto.randomUUID();
    return this.pushToken;
  }

  onEvent(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    this.pushToken = null;
  }

  /** Like the real service, it drops events while unregistered. */
  async emitEvent(
    event: Pick<Notification, 'type' | 'fileId'> & Partial<Notification>,
  ): Promise<void> {
    if (!this.pushToken) return;
    const isComment = event.type === 'comment_added';
    const notification: Notification = {
      id: crypto.randomUUID(),
      fileName: 'Untitled.hsheet',
      actorName: 'Someone',
      role: isComment ? null : 'viewer',
      commentBody: isComment ? 'A comment' : null,
      createdAt: new Date().toISOString(),
      read: false,
      ...event,
    };
    for (const handleEvent of this.handlers) await handleEvent(notification);
  }
}
