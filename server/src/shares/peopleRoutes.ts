import { peopleQuerySchema, peopleSchema, recentInviteesSchema } from '@hayloft/contract/shares';
import type { RoutePlugin } from '../http/types';
import { listRecentInvitees, searchPeople } from './peopleService';

export const registerPeopleRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/people',
    { schema: { querystring: peopleQuerySchema, response: { 200: peopleSchema } } },
    async ({ session, query }) => ({
      people: await searchPeople(database, session.userId, query.query),
    }),
  );

  server.get(
    '/people/recent',
    { schema: { response: { 200: recentInviteesSchema } } },
    async ({ session }) => ({ invitees: await listRecentInvitees(database, session.userId) }),
  );
};
