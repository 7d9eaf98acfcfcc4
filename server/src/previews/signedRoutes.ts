import { getPreviewType, hasJpegRendition } from '@hayloft/contract/fileTypes';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { sendHtml } from '../html/sendHtml';
import { createErrorResponse } from '../http/errorResponse';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { createNoPreviewError } from './errors';
import { PAGE_SECURITY_POLICY, renderErrorPage } from './pages/pageLayout';
import { getPageImagePath, renderPreviewPage, renderPreviewPart } from './pageService';
import { getJpegPath } from './photoRenditions';
import { getSignedContent } from './previewService';

const querystring = z.object({ token: z.string().max(1024) });
const params = z.object({ index: z.coerce.number().int().min(0) });
const config = { isPublic: true };

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return sendHtml(reply, html, `${PAGE_SECURITY_POLICY}; sandbox allow-scripts allow-same-origin`);
}

/** The routes for web views and media players, which cannot send an Authorization header. */
export const registerSignedRoutes: RoutePlugin = async (server, context) => {
  const { database, contentStore } = context;

  server.get('/previews/media', { config, schema: { querystring } }, async ({ query }, reply) => {
    const content = await getSignedContent(database, query.token);
    const { mime, revision: etag } = content;
    const previewType = getPreviewType(mime);
    if (previewType === null || previewType === 'page') throw createNoPreviewError();
    return hasJpegRendition(mime)
      ? sendFile(reply, { filePath: await getJpegPath(context, content), mime: 'image/jpeg', etag })
      : sendFile(reply, { filePath: contentStore.getPath(content.storageKey), mime, etag });
  });

  server.get(
    '/previews/page',
    {
      config,
      schema: { querystring },
      errorHandler(error, request, reply) {
        const { status, body } = createErrorResponse(error, request.log);
        sendPage(reply.code(status), renderErrorPage(body.message));
      },
    },
    async ({ query }, reply) => {
      const content = await getSignedContent(database, query.token);
      return sendPage(reply, await renderPreviewPage(context, content, query.token));
    },
  );

  server.get(
    '/previews/parts/:index',
    { config, schema: { params, querystring } },
    async ({ params: { index }, query }, reply) => {
      const content = await getSignedContent(database, query.token);
      return sendPage(reply, await renderPreviewPart(context, content, index, query.token));
    },
  );

  server.get(
    '/previews/page-images/:index',
    { config, schema: { params, querystring } },
    async ({ params: { index }, query }, reply) => {
      const content = await getSignedContent(database, query.token);
      const filePath = await getPageImagePath(context, content, index);
      return sendFile(reply, { filePath, mime: 'image/jpeg', etag: content.revision });
    },
  );
};
