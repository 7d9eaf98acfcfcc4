import { z } from 'zod';
import { printableTextSchema } from './auth';
import { idListSchema } from './ids';
import { roleSchema } from './roles';

export const notificationSchema = z.object({
  id: z.string(),
  type: z.enum(['permission_changed', 'comment_added']),
  fileId: z.string(),
  /** The name at the time of the event. */
  fileName: z.string(),
  actorName: z.string(),
  /** For `permission_changed`: the recipient's new role, or null when access was removed. */
  role: roleSchema.nullable(),
  /** For `comment_added`, while the recipient has access to the file. */
  commentBody: z.string().nullable(),
  createdAt: z.string(),
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationBatchSchema = z.object({ notifications: z.array(notificationSchema) });

/** Newest first. `unreadCount` covers all pages. */
export const notificationPageSchema = notificationBatchSchema.extend({
  nextCursor: z.string().nullable(),
  unreadCount: z.number(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Without `notificationIds`, the request covers all of the caller's notifications. */
export const markReadRequestSchema = z.object({ notificationIds: idListSchema.optional() });

/** A null `pushToken` unsubscribes the session. */
export const pushTokenRequestSchema = z.object({
  pushToken: printableTextSchema.min(1).max(200).nullable(),
});
