import {
  emptyResponseSchema,
  entryBatchSchema,
  fileIdsRequestSchema,
  pageQuerySchema,
} from '@hayloft/contract/entries';
import { emptyTrashRequestSchema, trashPageSchema } from '@hayloft/contract/trash';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { listTrash } from './listingService';
import { emptyTrash, purgeEntries } from './purgeService';
import { restoreEntries, trashEntries } from './service';

export const registerTrashRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/files/trash',
    { schema: { body: fileIdsRequestSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await trashEntries(transaction, userId, request.body.fileIds);
        return {};
      }),
  );

  server.post(
    '/files/restore',
    { schema: { body: fileIdsRequestSchema, response: { 200: entryBatchSchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        restoreEntries(transaction, userId, request.body.fileIds),
      ),
  );

  server.get(
    '/trash',
    { schema: { querystring: pageQuerySchema, response: { 200: trashPageSchema } } },
    ({ session, query }) => listTrash(database, session.userId, query),
  );

  server.post(
    '/trash/purge',
    { schema: { body: fileIdsRequestSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await purgeEntries(transaction, userId, request.body.fileIds);
        return {};
      }),
  );

  server.post(
    '/trash/empty',
    { schema: { body: emptyTrashRequestSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await emptyTrash(transaction, userId, new Date(request.body.trashedUntil));
        return {};
      }),
  );
};
