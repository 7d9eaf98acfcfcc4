import { contentQuerySchema, fileEntrySchema, pageQuerySchema } from '@hayloft/contract/entries';
import { restoreVersionRequestSchema, versionPageSchema } from '@hayloft/contract/fileVersions';
import { idParamsSchema } from '@hayloft/contract/ids';
import { runWrite } from '../http/runWrite';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { getFileContent } from './contentService';
import { listVersions, restoreVersion } from './historyService';

export const registerVersionRoutes: RoutePlugin = async (server, { database, contentStore }) => {
  server.get(
    '/files/:id/content',
    { schema: { params: idParamsSchema, querystring: contentQuerySchema } },
    async ({ session, params, query }, reply) => {
      const content = await getFileContent(database, session.userId, params.id, query.revision);
      return sendFile(reply, {
        filePath: contentStore.getPath(content.storageKey),
        mime: content.mime,
        etag: content.revision,
        downloadName: content.name,
      });
    },
  );

  server.get(
    '/files/:id/versions',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: versionPageSchema },
      },
    },
    ({ session, params, query }) => listVersions(database, session.userId, params.id, query),
  );

  server.post(
    '/files/:id/versions/restore',
    {
      schema: {
        params: idParamsSchema,
        body: restoreVersionRequestSchema,
        response: { 200: fileEntrySchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        restoreVersion(transaction, userId, request.params.id, request.body),
      ),
  );
};
