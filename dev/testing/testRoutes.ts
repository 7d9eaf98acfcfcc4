import type { Role } from '@hayloft/contract/roles';
import { createUser } from '@hayloft/server/auth/userService';
import type { ServerContext } from '@hayloft/server/context';
import { createTeamFolder } from '@hayloft/server/teamFolders/service';
import type { FastifyInstance } from 'fastify';

/** Set-up operations for tests that run in another process than their server. */
export function registerTestRoutes(httpServer: FastifyInstance, { database }: ServerContext): void {
  const routeOptions = { config: { isPublic: true }, schema: { hide: true } };

  httpServer.post<{ Body: Parameters<typeof createUser>[1] }>(
    '/test/users',
    routeOptions,
    (request) => createUser(database, request.body),
  );

  httpServer.post<{ Body: { entryId: string; userId: string; role: Role } }>(
    '/test/roles',
    routeOptions,
    ({ body }) =>
      database
        .insertInto('shares')
        .values({ entry_id: body.entryId, invitee_id: body.userId, role: body.role })
        .returning('id')
        .executeTakeFirstOrThrow(),
  );

  httpServer.post<{ Body: Parameters<typeof createTeamFolder>[1] }>(
    '/test/team-folders',
    routeOptions,
    ({ body }) =>
      database.transaction().execute((transaction) => createTeamFolder(transaction, body)),
  );
}
