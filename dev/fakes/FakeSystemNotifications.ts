import type { Unsubscribe } from '@/platform/device';
import type { NotificationTarget, SystemNotification, SystemNotifications } from '@/platform/push';
import { Emitter } from '@/utils/Emitter';

export class FakeSystemNotifications implements SystemNotifications {
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  promptCount = 0;
  areSettingsOpen = false;
  /** Every notification that has alerted the user, in order. */
  readonly history: SystemNotification[] = [];
  private readonly shownIds = new Set<string>();
  private readonly taps = new Emitter<void>();
  private pendingTap: NotificationTarget | null = null;

  async hasPermission(): Promise<boolean> {
    return this.promptCount > 0 && this.grantsPermission;
  }

  async requestPermission(): Promise<boolean> {
    if (!(await this.hasPermission())) this.promptCount += 1;
    return this.grantsPermission;
  }

  async openSettings(): Promise<void> {
    this.areSettingsOpen = true;
  }

  async showNotification(notification: SystemNotification): Promise<void> {
    if (!(await this.hasPermission())) return;
    this.history.push(notification);
    this.shownIds.add(notification.id);
  }

  async listShownIds(): Promise<string[]> {
    return [...this.shownIds];
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.shownIds.delete(notificationId);
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownIds.clear();
  }

  takeTap(): NotificationTarget | null {
    const tap = this.pendingTap;
    this.pendingTap = null;
    return tap;
  }

  onTap(listener: () => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  tapNotification({ id, type, fileId }: SystemNotification): void {
    if (!this.shownIds.delete(id)) throw new Error(`Notification ${id} is not shown`);
    this.pendingTap = { id, type, fileId };
    this.taps.emitEvent();
  }
}
