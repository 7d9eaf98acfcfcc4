import { emptyResponseSchema, pageQuerySchema } from '@hayloft/contract/entries';
import { openingsRequestSchema, recentPageSchema } from '@hayloft/contract/recent';
import type { RoutePlugin } from '../http/types';
import { listRecentFiles, recordOpenings } from './service';

export const registerRecentRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/recent',
    { schema: { querystring: pageQuerySchema, response: { 200: recentPageSchema } } },
    ({ session, query }) => listRecentFiles(database, session.userId, query),
  );

  server.post(
    '/recent/openings',
    { schema: { body: openingsRequestSchema, response: { 200: emptyResponseSchema } } },
    async ({ session, body }) => {
      await recordOpenings(database, session.userId, body.openings);
      return {};
    },
  );
};
