import { contentQuerySchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { getFileContent } from '../versions/contentService';
import { getThumbnailPath } from './thumbnailService';

export const registerPreviewRoutes: RoutePlugin = async (server, { database, contentStore }) => {
  server.get(
    '/files/:id/thumbnail',
    { schema: { params: idParamsSchema, querystring: contentQuerySchema } },
    async ({ session, params, query }, reply) => {
      const content = await getFileContent(database, session.userId, params.id, query.revision);
      return sendFile(reply, {
        filePath: await getThumbnailPath(contentStore, content),
        mime: 'image/jpeg',
        etag: content.revision,
      });
    },
  );
};
