import {
  emptyResponseSchema,
  entryBatchSchema,
  fileIdsRequestSchema,
} from '@hayloft/contract/entries';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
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
};
