import type { PageQuery } from '@hayloft/contract/entries';
import type { NotificationPage } from '@hayloft/contract/notifications';
import type { Database, Transaction } from '../database/connection';
import { readSequencePage } from '../paging/sequenceOrder';
import { publishEvent } from '../events/publish';
import {
  countUnreadNotifications,
  insertNotifications,
  listNotificationsOfUser,
  updateNotificationsToRead,
  type NewNotification,
} from './repository';
import { serializeNotifications } from './serialization';

/** Stores and publishes `notifications`, except those addressed to their own actor. */
export async function raiseNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  const ids = await insertNotifications(
    transaction,
    notifications.filter((notification) => notification.recipient_id !== notification.actor_id),
  );
  await publishEvent(transaction, { type: 'notifications_added', ids });
}

export async function listNotifications(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<NotificationPage> {
  const { rows, nextCursor } = await readSequencePage(query, (range) =>
    listNotificationsOfUser(database, userId, range),
  );
  return {
    notifications: await serializeNotifications(database, userId, rows),
    nextCursor,
    unreadCount: await countUnreadNotifications(database, userId),
  };
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  notificationIds: string[] | undefined,
): Promise<void> {
  await updateNotificationsToRead(database, userId, notificationIds);
  await publishEvent(database, { type: 'notifications_changed', ids: [userId] });
}
