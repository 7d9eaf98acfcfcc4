import { emptyResponseSchema, type PageQuery } from '@hayloft/contract/entries';
import {
  notificationBatchSchema,
  notificationPageSchema,
  type Notification,
  type NotificationPage,
} from '@hayloft/contract/notifications';
import type { ApiClient } from './ApiClient';

export function fetchNotifications(api: ApiClient, query: PageQuery): Promise<NotificationPage> {
  return api.request(notificationPageSchema, { path: '/notifications', query });
}

/** Without `notificationIds`, marks all notifications. */
export async function markNotificationsRead(
  api: ApiClient,
  notificationIds?: string[],
): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: '/notifications/read',
    body: { notificationIds },
  });
}

export async function sendPushToken(api: ApiClient, pushToken: string | null): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'PUT',
    path: '/push/token',
    body: { pushToken },
  });
}

export async function fetchPushBacklog(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Notification[]> {
  const batch = await api.request(notificationBatchSchema, { path: '/push/backlog', signal });
  return batch.notifications;
}
