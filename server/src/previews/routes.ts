import { contentQuerySchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { offlinePreviewSchema, previewSchema } from '@hayloft/contract/previews';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { getFileContent } from '../versions/contentService';
import { describeOfflinePreview, getOfflinePreviewFile } from './offlinePreviewService';
import { getJpegPath } from './photoRenditions';
import { createPreviewUrl } from './previewService';
import { registerSignedRoutes } from './signedRoutes';
import { getThumbnailPath } from './thumbnailService';

const schema = { params: idParamsSchema, querystring: contentQuerySchema };

export const registerPreviewRoutes: RoutePlugin = async (server, context) => {
  const { database } = context;
  await server.register(registerSignedRoutes, context);

  server.get(
    '/files/:id/preview',
    { schema: { ...schema, response: { 200: previewSchema } } },
    ({ session, params, query }) =>
      createPreviewUrl(context, { type: 'session', id: session.id }, params.id, query.revision),
  );

  server.get('/files/:id/thumbnail', { schema }, async ({ session, params, query }, reply) => {
    const content = await getFileContent(database, session.userId, params.id, query.revision, {
      includeOwnTrash: true,
    });
    const filePath = await getThumbnailPath(context, content);
    return sendFile(reply, { filePath, mime: 'image/jpeg', etag: content.revision });
  });

  server.get('/files/:id/jpeg', { schema }, async ({ session, params, query }, reply) => {
    const content = await getFileContent(database, session.userId, params.id, query.revision);
    const filePath = await getJpegPath(context, content);
    return sendFile(reply, { filePath, mime: 'image/jpeg', etag: content.revision });
  });

  server.get(
    '/files/:id/offline-preview',
    { schema: { ...schema, response: { 200: offlinePreviewSchema } } },
    async ({ session, params, query }) => {
      const content = await getFileContent(database, session.userId, params.id, query.revision);
      return describeOfflinePreview(context, content);
    },
  );

  server.get(
    '/files/:id/offline-preview/content',
    { schema },
    async ({ session, params, query }, reply) => {
      const content = await getFileContent(database, session.userId, params.id, query.revision);
      const { filePath, mime } = await getOfflinePreviewFile(context, content);
      return sendFile(reply, { filePath, mime, etag: content.revision });
    },
  );
};
