import { sql, type Insertable, type Selectable } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';
import type { SequenceRange } from '../paging/sequenceOrder';
import type { NotificationTables } from './tables';

export type NewNotification = Insertable<NotificationTables['notifications']>;

export interface NotificationRow extends Selectable<NotificationTables['notifications']> {
  actor_name: string;
  comment_body: string | null;
}

function selectNotifications(database: Database) {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'actor_id')
    .leftJoin('comments', 'comments.id', 'comment_id')
    .selectAll('notifications')
    .select(['display_name as actor_name', 'body as comment_body']);
}

/** Sends the rows as one JSON parameter, so their number is unlimited. Returns their ids. */
export async function insertNotifications(
  database: Database,
  notifications: NewNotification[],
): Promise<string[]> {
  const columns = sql`type, recipient_id, actor_id, entry_id, file_name, role, comment_id`;
  const { rows } = await sql<{ id: string }>`
    insert into notifications (${columns})
    select ${columns} from json_populate_recordset(null::notifications, ${JSON.stringify(notifications)})
    returning id
  `.execute(database);
  return rows.map((row) => row.id);
}

export function listNotificationsByIds(
  database: Database,
  notificationIds: string[],
): Promise<NotificationRow[]> {
  return selectNotifications(database)
    .where(matchAnyId('notifications.id', notificationIds))
    .orderBy('notifications.sequence')
    .execute();
}

/** Lists the newest first. */
export function listNotificationsOfUser(
  database: Database,
  userId: string,
  { beforeSequence, limit }: SequenceRange,
): Promise<NotificationRow[]> {
  return selectNotifications(database)
    .where('recipient_id', '=', userId)
    .where('notifications.sequence', '<', beforeSequence)
    .orderBy('notifications.sequence', 'desc')
    .limit(limit)
    .execute();
}

export async function listCommentRecipientIds(
  database: Database,
  commentId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('notifications')
    .select('recipient_id')
    .where('comment_id', '=', commentId)
    .execute();
  return rows.map((row) => row.recipient_id);
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('recipient_id', '=', userId)
    .where('is_read', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function updateNotificationsToRead(
  database: Database,
  userId: string,
  notificationIds: string[] | undefined,
): Promise<void> {
  let query = database
    .updateTable('notifications')
    .set({ is_read: true })
    .where('recipient_id', '=', userId)
    .where('is_read', '=', false);
  if (notificationIds) query = query.where(matchAnyId('id', notificationIds));
  await query.execute();
}
