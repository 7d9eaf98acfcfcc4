import { entryPageSchema, pageQuerySchema } from '@hayloft/contract/entries';
import type { RoutePlugin } from '../http/types';
import { listSharedEntries } from './listingService';

export const registerSharedListRoutes: RoutePlugin = async (server, { database }) => {
  const schema = { querystring: pageQuerySchema, response: { 200: entryPageSchema } };

  server.get('/shared/with-me', { schema }, ({ session, query }) =>
    listSharedEntries(database, { userColumn: 'invitee_id', userId: session.userId }, query),
  );

  server.get('/shared/by-me', { schema }, ({ session, query }) =>
    listSharedEntries(database, { userColumn: 'created_by', userId: session.userId }, query),
  );
};
