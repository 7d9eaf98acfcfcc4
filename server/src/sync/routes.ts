import { emptyResponseSchema, fileEntrySchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import {
  checkpointSchema,
  conditionalTrashRequestSchema,
  entryLocationSchema,
  revisionLookupRequestSchema,
  revisionLookupResponseSchema,
} from '@hayloft/contract/sync';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { advanceCheckpoint, getRevisionStatuses } from './revisionService';
import { getOrCreateFolder, relocateEntry, trashUnchangedEntry } from './writeService';

export const registerSyncRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/revisions/lookup',
    {
      schema: {
        body: revisionLookupRequestSchema,
        response: { 200: revisionLookupResponseSchema },
      },
    },
    async ({ session, body }) => ({
      statuses: await getRevisionStatuses(database, session.userId, body.revisions),
    }),
  );

  server.post(
    '/sync-tasks/:id/checkpoint',
    {
      schema: {
        params: idParamsSchema,
        body: checkpointSchema,
        response: { 200: checkpointSchema },
      },
    },
    ({ session, params, body }) =>
      advanceCheckpoint(database, session.userId, params.id, body.checkpoint),
  );

  server.post(
    '/folders/get-or-create',
    { schema: { body: entryLocationSchema, response: { 200: fileEntrySchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        getOrCreateFolder(transaction, userId, request.body),
      ),
  );

  server.post(
    '/files/:id/relocate',
    {
      schema: {
        params: idParamsSchema,
        body: entryLocationSchema,
        response: { 200: fileEntrySchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        relocateEntry(transaction, userId, request.params.id, request.body),
      ),
  );

  server.post(
    '/files/:id/trash-if-unchanged',
    {
      schema: {
        params: idParamsSchema,
        body: conditionalTrashRequestSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await trashUnchangedEntry(transaction, userId, request.params.id, request.body.version);
        return {};
      }),
  );
};
