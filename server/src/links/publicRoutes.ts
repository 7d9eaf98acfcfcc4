import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { printableTextSchema } from '@hayloft/contract/auth';
import { pageQuerySchema } from '@hayloft/contract/entries';
import { getExportName } from '@hayloft/contract/exportNames';
import { getMimeType } from '@hayloft/contract/fileTypes';
import { idSchema } from '@hayloft/contract/ids';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { PasswordAttemptLimiter } from '../auth/PasswordAttemptLimiter';
import { sendHtml } from '../html/sendHtml';
import { createErrorResponse } from '../http/errorResponse';
import { sendFile } from '../http/sendFile';
import type { RoutePlugin } from '../http/types';
import { getThumbnailPath } from '../previews/thumbnailService';
import type { LinkRow } from '../shares/tables';
import { renderErrorPage } from './pages/errorPage';
import { LINK_PAGE_SECURITY_POLICY } from './pages/templates';
import { renderLinkPage } from './pageService';
import { getLinkUrl } from './urls';
import { getLinkedContent, requireUnlockedLink, unlockLink } from './visitService';

const UNLOCK_COOKIE = 'hayloft_link';

const config = { isPublic: true };
const schema = {
  params: z.object({ token: printableTextSchema }),
  /** `item` selects a descendant of a linked folder. */
  querystring: pageQuerySchema.pick({ cursor: true }).extend({ item: idSchema.optional() }),
};
const passwordFormSchema = z.object({ password: z.string() });

interface LinkRoute {
  Params: z.infer<typeof schema.params>;
  Querystring: z.infer<typeof schema.querystring>;
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return sendHtml(reply, html, LINK_PAGE_SECURITY_POLICY);
}

/** The read-only pages for the recipient of a link, who has no account. */
export const registerPublicLinkRoutes: RoutePlugin = async (server, context) => {
  const { database, contentStore } = context;
  const limiter = new PasswordAttemptLimiter();
  await server.register(cookie);
  await server.register(formBody, { bodyLimit: 4096 });

  server.setErrorHandler<unknown, LinkRoute>((error, { log, params, query }, reply) => {
    const { status, body } = createErrorResponse(error, log);
    const pageUrl = getLinkUrl(context.config, params.token, query);
    return sendPage(reply.code(status), renderErrorPage(body, pageUrl));
  });

  const openLink = ({ params, cookies }: FastifyRequest<LinkRoute>): Promise<LinkRow> =>
    requireUnlockedLink(database, params.token, cookies[UNLOCK_COOKIE]);

  server.get('/s/:token', { config, schema }, async (request, reply) =>
    sendPage(reply, await renderLinkPage(context, await openLink(request), request.query)),
  );

  server.post(
    '/s/:token',
    { config, schema: { ...schema, body: passwordFormSchema } },
    async ({ params: { token }, query, body: { password }, ip }, reply) => {
      const unlockProof = await unlockLink(database, limiter, {
        token,
        password,
        clientAddress: ip,
      });
      const pageUrl = new URL(getLinkUrl(context.config, token, query));
      reply.setCookie(UNLOCK_COOKIE, unlockProof, {
        path: pageUrl.pathname,
        secure: pageUrl.protocol === 'https:',
        httpOnly: true,
        sameSite: 'lax',
      });
      return reply.redirect(pageUrl.href, 303);
    },
  );

  server.get('/s/:token/content', { config, schema }, async (request, reply) => {
    const content = await getLinkedContent(database, await openLink(request), request.query.item);
    const downloadName = getExportName(content);
    return sendFile(reply, {
      filePath: contentStore.getPath(content.storageKey),
      mime: getMimeType(downloadName),
      etag: content.revision,
      downloadName,
    });
  });

  server.get('/s/:token/thumbnail', { config, schema }, async (request, reply) => {
    const content = await getLinkedContent(database, await openLink(request), request.query.item);
    const filePath = await getThumbnailPath(context, content);
    return sendFile(reply, { filePath, mime: 'image/jpeg', etag: content.revision });
  });
};
