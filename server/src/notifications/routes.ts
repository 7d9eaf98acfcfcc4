import { emptyResponseSchema, pageQuerySchema } from '@hayloft/contract/entries';
import {
  markReadRequestSchema,
  notificationBatchSchema,
  notificationPageSchema,
  pushTokenRequestSchema,
} from '@hayloft/contract/notifications';
import type { RoutePlugin } from '../http/types';
import { listPushBacklog, setPushToken } from './pushService';
import { listNotifications, markNotificationsRead } from './service';

export const registerNotificationRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: notificationPageSchema } } },
    ({ session, query }) => listNotifications(database, session.userId, query),
  );

  server.post(
    '/notifications/read',
    { schema: { body: markReadRequestSchema, response: { 200: emptyResponseSchema } } },
    async ({ session, body }) => {
      await markNotificationsRead(database, session.userId, body.notificationIds);
      return {};
    },
  );

  server.put(
    '/push/token',
    { schema: { body: pushTokenRequestSchema, response: { 200: emptyResponseSchema } } },
    async ({ session, body }) => {
      await setPushToken(database, session, body.pushToken);
      return {};
    },
  );

  server.get(
    '/push/backlog',
    { schema: { response: { 200: notificationBatchSchema } } },
    async ({ session }) => ({ notifications: await listPushBacklog(database, session) }),
  );
};
