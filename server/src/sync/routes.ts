import { fileEntrySchema } from '@hayloft/contract/entries';
import {
  getOrCreateFolderRequestSchema,
  revisionLookupRequestSchema,
  revisionLookupResponseSchema,
} from '@hayloft/contract/sync';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { getOrCreateFolder } from './folderService';
import { getRevisionStatuses } from './revisionService';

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
    '/folders/get-or-create',
    { schema: { body: getOrCreateFolderRequestSchema, response: { 200: fileEntrySchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        getOrCreateFolder(transaction, userId, request.body),
      ),
  );
};
