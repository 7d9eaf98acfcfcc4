import {
  changePasswordRequestSchema,
  sessionListSchema,
  storageUsageSchema,
} from '@hayloft/contract/account';
import { emptyResponseSchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { PasswordAttemptLimiter } from '../auth/PasswordAttemptLimiter';
import { listDevices, removeDevice } from '../auth/sessionService';
import type { RoutePlugin } from '../http/types';
import { changePassword, getStorageUsage } from './service';

export const registerAccountRoutes: RoutePlugin = async (server, context) => {
  const { database } = context;
  const limiter = new PasswordAttemptLimiter();

  server.get(
    '/account/storage',
    { schema: { response: { 200: storageUsageSchema } } },
    ({ session }) => getStorageUsage(context, session.userId),
  );

  server.post(
    '/account/password',
    { schema: { body: changePasswordRequestSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await changePassword(database, limiter, request);
      return {};
    },
  );

  server.get(
    '/sessions',
    { schema: { response: { 200: sessionListSchema } } },
    async ({ session }) => ({
      sessions: await listDevices(database, session.userId, session.id),
    }),
  );

  server.delete(
    '/sessions/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async ({ session, params }) => {
      await removeDevice(database, session.userId, params.id);
      return {};
    },
  );
};
