import {
  createFolderRequestSchema,
  entryBatchSchema,
  fileEntrySchema,
  fileIdsRequestSchema,
  folderPageSchema,
  folderQuerySchema,
  moveRequestSchema,
  renameRequestSchema,
} from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { listFolder } from './listingService';
import { moveEntries } from './moveService';
import { getFileEntries, getFileEntry } from './serialization';
import { createFolder, renameEntry } from './service';

export const registerEntryRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/folders/:id/entries',
    {
      schema: {
        params: idParamsSchema,
        querystring: folderQuerySchema,
        response: { 200: folderPageSchema },
      },
    },
    (request) => listFolder(database, request.session.userId, request.params.id, request.query),
  );

  server.post(
    '/folders',
    { schema: { body: createFolderRequestSchema, response: { 200: fileEntrySchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        createFolder(transaction, userId, request.body),
      ),
  );

  server.get(
    '/files/:id',
    { schema: { params: idParamsSchema, response: { 200: fileEntrySchema } } },
    (request) => getFileEntry(database, request.session.userId, request.params.id),
  );

  server.post(
    '/files/lookup',
    { schema: { body: fileIdsRequestSchema, response: { 200: entryBatchSchema } } },
    async ({ session, body }) => ({
      entries: await getFileEntries(database, session.userId, body.fileIds),
    }),
  );

  server.patch(
    '/files/:id',
    {
      schema: {
        params: idParamsSchema,
        body: renameRequestSchema,
        response: { 200: fileEntrySchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        renameEntry(transaction, userId, request.params.id, request.body.name),
      ),
  );

  server.post(
    '/files/move',
    { schema: { body: moveRequestSchema, response: { 200: entryBatchSchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        moveEntries(transaction, userId, request.body),
      ),
  );
};
