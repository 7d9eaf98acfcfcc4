import { entryPageSchema, pageQuerySchema } from '@hayloft/contract/entries';
import type { RoutePlugin } from '../http/types';
import { listTeamFolders } from './service';

export const registerTeamFolderRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/team-folders',
    { schema: { querystring: pageQuerySchema, response: { 200: entryPageSchema } } },
    ({ session, query }) => listTeamFolders(database, session.userId, query),
  );
};
