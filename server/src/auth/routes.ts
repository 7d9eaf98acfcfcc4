import {
  loginRequestSchema,
  loginResponseSchema,
  removalStatusRequestSchema,
  removalStatusSchema,
  serverStatusSchema,
} from '@hayloft/contract/auth';
import { emptyResponseSchema } from '@hayloft/contract/entries';
import type { RoutePlugin } from '../http/types';
import { PasswordAttemptLimiter } from './PasswordAttemptLimiter';
import { getServerStatus, signIn, signOut } from './service';
import { isDeviceRemoved } from './sessionService';

export const registerAuthRoutes: RoutePlugin = async (server, { database }) => {
  const limiter = new PasswordAttemptLimiter();

  server.get(
    '/status',
    { config: { isPublic: true }, schema: { response: { 200: serverStatusSchema } } },
    () => getServerStatus(database),
  );

  server.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { body: loginRequestSchema, response: { 200: loginResponseSchema } },
    },
    (request) => signIn(database, limiter, request.body, request.ip),
  );

  server.post(
    '/auth/removal-status',
    {
      config: { isPublic: true },
      schema: { body: removalStatusRequestSchema, response: { 200: removalStatusSchema } },
    },
    async ({ body }) => ({ isRemoved: await isDeviceRemoved(database, body.tokenHash) }),
  );

  server.post(
    '/auth/logout',
    { schema: { response: { 200: emptyResponseSchema } } },
    async (request) => {
      await signOut(database, request.session);
      return {};
    },
  );
};
