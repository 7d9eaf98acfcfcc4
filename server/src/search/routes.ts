import { searchPageSchema, searchQuerySchema } from '@hayloft/contract/search';
import type { RoutePlugin } from '../http/types';
import { searchEntries } from './service';

export const registerSearchRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/search',
    { schema: { querystring: searchQuerySchema, response: { 200: searchPageSchema } } },
    ({ session, query }) => searchEntries(database, session.userId, query),
  );
};
