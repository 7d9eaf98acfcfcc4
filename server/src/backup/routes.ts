import { hashLookupRequestSchema, hashLookupResponseSchema } from '@hayloft/contract/backup';
import type { RoutePlugin } from '../http/types';
import { findHashMatches } from './service';

export const registerBackupRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/hashes/lookup',
    { schema: { body: hashLookupRequestSchema, response: { 200: hashLookupResponseSchema } } },
    async ({ session, body }) => ({
      matches: await findHashMatches(database, session.userId, body),
    }),
  );
};
