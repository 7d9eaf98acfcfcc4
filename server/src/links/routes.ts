import { emptyResponseSchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { linkStatusSchema, linkSchema, linkSettingsSchema } from '@hayloft/contract/links';
import type { RoutePlugin } from '../http/types';
import { registerPublicLinkRoutes } from './publicRoutes';
import { disableLink, getLinkStatus, saveLink } from './service';

export const registerLinkRoutes: RoutePlugin = async (server, context) => {
  await server.register(registerPublicLinkRoutes, context);

  server.get(
    '/files/:id/link',
    { schema: { params: idParamsSchema, response: { 200: linkStatusSchema } } },
    ({ session, params }) => getLinkStatus(context, session.userId, params.id),
  );

  // `runWrite` would store a fast hash of the body, and so of the password.
  server.put(
    '/files/:id/link',
    { schema: { params: idParamsSchema, body: linkSettingsSchema, response: { 200: linkSchema } } },
    ({ session, params, body }) => saveLink(context, session.userId, params.id, body),
  );

  server.delete(
    '/files/:id/link',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async ({ session, params }) => {
      await disableLink(context.database, session.userId, params.id);
      return {};
    },
  );
};
