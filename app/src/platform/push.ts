import type { Notification } from '@hayloft/contract/notifications';
import type { Unsubscribe } from './device';

/** A background task stays alive until the returned promise settles. */
export type PushHandler = (event: Notification) => Promise<void> | void;

export interface PushService {
  /** Returns the token that identifies this device's subscription. */
  register(): Promise<string>;
  onEvent(handler: PushHandler): Unsubscribe;
  unregister(): Promise<void>;
}

export type NotificationTarget = Pick<Notification, 'id' | 'type' | 'fileId'>;

export interface SystemNotification extends NotificationTarget {
  /** `title` and `body` are plain text. */
  title: string;
  body: string;
}

/** Local notifications in the system's notification centre. */
export interface SystemNotifications {
  hasPermission(): Promise<boolean>;
  /** Does not prompt when permission is granted already. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Replaces a shown notification that has the same id. */
  showNotification(notification: SystemNotification): Promise<void>;
  listShownIds(): Promise<string[]>;
  cancelNotification(notificationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Returns the latest tap once. That includes a tap that launched the app. */
  takeTap(): NotificationTarget | null;
  onTap(listener: () => void): Unsubscribe;
}
