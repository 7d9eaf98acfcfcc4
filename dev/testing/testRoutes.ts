import type { Role } from '@hayloft/contract/roles';
import { updateUser } from '@hayloft/server/auth/repository';
import { createUser } from '@hayloft/server/auth/userService';
import type { ServerContext } from '@hayloft/server/context';
import { createTeamFolder } from '@hayloft/server/teamFolders/service';
import type { FastifyInstance } from 'fastify';
import { TEST_PASSWORD } from './TestUser';

/** TEST_PASSWORD at Argon2's lowest cost, because the tests sign in more than a thousand times. */
const LOW_COST_PASSWORD_HASH =
  '$argon2id$v=19$m=8,t=1,p=1$+I3Q1lSe6UuPVvXt+NSu+Q$UVSLx/jC8UK0XYPjFgswKdkSHBgtaaw2I1AAZIIvB0k';

/** Set-up operations for tests that run in another process than their server. */
export function registerTestRoutes(httpServer: FastifyInstance, { database }: ServerContext): void {
  const routeOptions = { config: { isPublic: true }, schema: { hide: true } };

  httpServer.post<{ Body: { username: string; displayName: string } }>(
    '/test/users',
    routeOptions,
    async ({ body }) => {
      const user = await createUser(database, { ...body, password: TEST_PASSWORD });
      await updateUser(database, user.id, { password_hash: LOW_COST_PASSWORD_HASH });
      return user;
    },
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
