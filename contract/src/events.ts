import { z } from 'zod';
import { notificationSchema } from './notifications';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** The WebSocket close code for a socket whose session has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

/** The JSON text messages that the server sends on the `/events` WebSocket. */
export const socketEventSchema = z.discriminatedUnion('type', [
  // Delivery has started or resumed. Earlier events may have been missed.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('folders_changed'), folderIds: z.array(z.string()) }),
  z.object({ type: z.literal('shares_changed') }),
  z.object({ type: z.literal('comments_changed'), fileId: z.string() }),
  z.object({ type: z.literal('notification_added'), notification: notificationSchema }),
  // Notifications were read or withdrawn.
  z.object({ type: z.literal('notifications_changed') }),
]);
export type SocketEvent = z.infer<typeof socketEventSchema>;
