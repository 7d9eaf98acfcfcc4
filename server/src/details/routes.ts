import { entryDetailsSchema } from '@hayloft/contract/details';
import { idParamsSchema } from '@hayloft/contract/ids';
import type { RoutePlugin } from '../http/types';
import { getEntryDetails } from './service';

export const registerDetailRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/files/:id/details',
    { schema: { params: idParamsSchema, response: { 200: entryDetailsSchema } } },
    ({ session, params }) => getEntryDetails(database, session.userId, params.id),
  );
};
