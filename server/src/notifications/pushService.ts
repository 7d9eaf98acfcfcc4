import type { Notification } from '@hayloft/contract/notifications';
import type { Session } from '../auth/service';
import type { Database } from '../database/connection';
import {
  deletePushSubscription,
  findPushSubscription,
  upsertPushSubscription,
} from './pushRepository';
import { listNotifications } from './service';

/** Android shows at most 50 notifications of one app, and some devices only 24. */
const MAX_PUSH_BACKLOG = 20;

/** A null `pushToken` unsubscribes the session. */
export function setPushToken(
  database: Database,
  session: Session,
  pushToken: string | null,
): Promise<void> {
  return pushToken === null
    ? deletePushSubscription(database, session.id)
    : upsertPushSubscription(database, session.id, pushToken);
}

/** Lists, oldest first, the recent unread notifications raised since the session subscribed. */
export async function listPushBacklog(
  database: Database,
  session: Session,
): Promise<Notification[]> {
  const subscription = await findPushSubscription(database, session.id);
  if (!subscription) return [];
  const page = await listNotifications(database, session.userId, { limit: MAX_PUSH_BACKLOG });
  return page.notifications
    .filter(({ read, createdAt }) => !read && new Date(createdAt) >= subscription.created_at)
    .reverse();
}
