import { contentQuerySchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { getFileContent } from './contentService';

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
};
