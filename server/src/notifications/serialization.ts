import type { Notification } from '@hayloft/contract/notifications';
import type { Database } from '../database/connection';
import { listAccessible } from '../entries/access';
import type { NotificationRow } from './repository';

export function serializeNotification(
  row: NotificationRow,
  { hasAccess }: { hasAccess: boolean },
): Notification {
  return {
    id: row.id,
    type: row.type,
    fileId: row.entry_id,
    fileName: row.file_name,
    actorName: row.actor_name,
    role: row.role,
    commentBody: hasAccess ? row.comment_body : null,
    createdAt: row.created_at.toISOString(),
    read: row.is_read,
  };
}

/** Withholds the comments on files to which `userId` no longer has access. */
export async function serializeNotifications(
  database: Database,
  userId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const entryIds = rows.map((row) => row.entry_id);
  const accesses = await listAccessible(database, userId, entryIds);
  const accessibleIds = new Set(accesses.map(({ entry }) => entry.id));
  return rows.map((row) =>
    serializeNotification(row, { hasAccess: accessibleIds.has(row.entry_id) }),
  );
}
