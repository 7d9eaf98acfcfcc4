import { MAX_IDS_PER_REQUEST, MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import type { Notification, NotificationPage } from '@hayloft/contract/notifications';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { fetchNotifications, markNotificationsRead } from '@/api/notifications';
import type { SessionCore } from '../createSessionCore';
import { readSecurityPrefs } from '../passcode/passcodeStorage';
import { describeNotification, REDACTED_TEXTS } from './notificationText';

const PAGE_SIZE = 50;
const STORAGE_KEY = 'notifications/inbox';

interface StoredInbox {
  /** Null until the server has supplied a list. */
  page: NotificationPage | null;
  /** The notifications that were read on this phone, until the server has confirmed it. */
  pendingReadIds: string[];
}

/** The in-app list and the system notifications. Requests report a failure in `store`. */
export class NotificationInbox {
  readonly store = createStore<StoredInbox & { error: unknown }>(() => ({
    page: null,
    pendingReadIds: [],
    error: null,
  }));
  private readonly runExclusively = pLimit(1);
  private queuedRefresh: Promise<void> | null = null;

  constructor(private readonly session: SessionCore) {}

  async start(): Promise<void> {
    const { storage } = this.session;
    this.store.setState((await storage.getValue<StoredInbox>(STORAGE_KEY)) ?? {});
  }

  /** With a passcode set, the text names nothing, because it appears outside the lock. */
  async showPushEvent(event: Notification): Promise<void> {
    const { platform, account } = this.session;
    const { id, type, fileId } = event;
    const hasPasscode = (await readSecurityPrefs(platform, account)) !== null;
    const text = hasPasscode ? REDACTED_TEXTS[type] : describeNotification(event);
    await platform.systemNotifications.showNotification({ id, type, fileId, ...text });
    void this.refreshInbox();
  }

  /** Calls that arrive while a request runs share one further refresh. */
  refreshInbox(): Promise<void> {
    this.queuedRefresh ??= this.runRequest(async () => {
      this.queuedRefresh = null;
      await this.sendPendingReads();
      const loadedCount = this.store.getState().page?.notifications.length ?? 0;
      const limit = Math.min(Math.max(loadedCount, PAGE_SIZE), MAX_PAGE_SIZE);
      await this.savePage(await fetchNotifications(this.session.api, { limit }));
      await this.cancelReadNotifications();
    });
    return this.queuedRefresh;
  }

  loadNextPage(): Promise<void> {
    return this.runRequest(async () => {
      const { page } = this.store.getState();
      if (!page?.nextCursor) return;
      const query = { cursor: page.nextCursor, limit: PAGE_SIZE };
      const nextPage = await fetchNotifications(this.session.api, query);
      const notifications = [...page.notifications, ...nextPage.notifications];
      await this.savePage({ ...page, notifications, nextCursor: nextPage.nextCursor });
    });
  }

  /** Works offline. */
  async markRead(notificationIds: string[]): Promise<void> {
    const { page, pendingReadIds } = this.store.getState();
    this.store.setState({ pendingReadIds: [...pendingReadIds, ...notificationIds] });
    await this.savePage(page);
    void this.refreshInbox();
  }

  /** Needs the server only for unread notifications beyond the loaded pages. */
  async markAllRead(): Promise<void> {
    const notifications = this.store.getState().page?.notifications ?? [];
    await this.markRead(notifications.filter(({ read }) => !read).map(({ id }) => id));
    if (!this.store.getState().page?.unreadCount) return;
    await markNotificationsRead(this.session.api);
    await this.refreshInbox();
  }

  private runRequest(sendRequest: () => Promise<void>): Promise<void> {
    return this.runExclusively(sendRequest).then(
      () => this.store.setState({ error: null }),
      (error: unknown) => this.store.setState({ error }),
    );
  }

  private async sendPendingReads(): Promise<void> {
    const sentIds = this.store.getState().pendingReadIds.slice(0, MAX_IDS_PER_REQUEST);
    if (sentIds.length === 0) return;
    await markNotificationsRead(this.session.api, sentIds);
    this.store.setState((state) => ({
      pendingReadIds: state.pendingReadIds.slice(sentIds.length),
    }));
  }

  private async savePage(serverPage: NotificationPage | null): Promise<void> {
    const { pendingReadIds } = this.store.getState();
    const page = serverPage && applyReads(serverPage, pendingReadIds);
    this.store.setState({ page });
    await this.session.storage.setValue(STORAGE_KEY, {
      page: page && {
        ...page,
        notifications: page.notifications.slice(0, PAGE_SIZE),
        nextCursor: null,
      },
      pendingReadIds,
    } satisfies StoredInbox);
  }

  /** Removes the system notifications that were read, on this device or another. */
  private async cancelReadNotifications(): Promise<void> {
    const { systemNotifications } = this.session.platform;
    const shownIds = new Set(await systemNotifications.listShownIds());
    for (const { id, read } of this.store.getState().page?.notifications ?? []) {
      if (read && shownIds.has(id)) await systemNotifications.cancelNotification(id);
    }
  }
}

function applyReads(page: NotificationPage, readIds: string[]): NotificationPage {
  const isNewlyRead = ({ id, read }: Notification): boolean => !read && readIds.includes(id);
  return {
    ...page,
    notifications: page.notifications.map((item) =>
      isNewlyRead(item) ? { ...item, read: true } : item,
    ),
    unreadCount: page.unreadCount - page.notifications.filter(isNewlyRead).length,
  };
}
