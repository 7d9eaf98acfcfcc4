import { emptyResponseSchema, fileIdsRequestSchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import {
  changeSharesRequestSchema,
  createShareRequestSchema,
  createSharesRequestSchema,
  shareDetailsSchema,
  shareSchema,
} from '@hayloft/contract/shares';
import { createNotFoundError } from '../errors';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { registerSharedListRoutes } from './listingRoutes';
import { registerPeopleRoutes } from './peopleRoutes';
import { changeShares, createShares, listShares } from './service';

export const registerShareRoutes: RoutePlugin = async (server, context) => {
  const { database } = context;
  await server.register(registerSharedListRoutes, context);
  await server.register(registerPeopleRoutes, context);

  server.post(
    '/files/:id/shares',
    {
      schema: {
        params: idParamsSchema,
        body: createShareRequestSchema,
        response: { 200: shareSchema },
      },
    },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        const [share] = await createShares(transaction, userId, {
          fileIds: [request.params.id],
          inviteeIds: [request.body.inviteeId],
          role: request.body.role,
        });
        if (!share) throw createNotFoundError();
        return share;
      }),
  );

  server.post(
    '/shares',
    { schema: { body: createSharesRequestSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await createShares(transaction, userId, request.body);
        return {};
      }),
  );

  server.post(
    '/shares/lookup',
    { schema: { body: fileIdsRequestSchema, response: { 200: shareDetailsSchema } } },
    async ({ session, body }) => ({
      shares: await listShares(database, session.userId, body.fileIds),
    }),
  );

  server.patch(
    '/shares',
    { schema: { body: changeSharesRequestSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await changeShares(transaction, userId, request.body);
        return {};
      }),
  );

  server.delete(
    '/shares/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await changeShares(transaction, userId, { shareIds: [request.params.id], role: null });
        return {};
      }),
  );
};
