import { idParamsSchema } from '@hayloft/contract/ids';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import type { FastifyRequest } from 'fastify';
import type { RoutePlugin } from '../http/types';
import { findCommittedUpload } from './service';
import { createTusHandler } from './tusServer';

export const registerUploadRoutes: RoutePlugin = async (server, context) => {
  const handleTusRequest = createTusHandler(context);

  const forwardToTus = ({ session, raw }: FastifyRequest): Promise<Response> =>
    handleTusRequest(session.userId, raw);

  // tus reads the body from the raw request.
  server.addContentTypeParser(TUS_CONTENT_TYPE, (_request, _body, done) => done(null));

  server.route({ method: ['POST', 'OPTIONS'], url: '/uploads', handler: forwardToTus });

  server.delete('/uploads/:id', { schema: { params: idParamsSchema } }, forwardToTus);

  server.route({
    method: ['HEAD', 'PATCH'],
    url: '/uploads/:id',
    schema: { params: idParamsSchema },
    async handler(request, reply) {
      const upload = await findCommittedUpload(
        context.database,
        request.session.userId,
        request.params.id,
      );
      if (!upload) return forwardToTus(request);

      // The reply to the last chunk was lost: confirm the commit again.
      reply.headers({
        'tus-resumable': TUS_VERSION,
        'upload-offset': upload.sizeBytes,
        'upload-length': upload.sizeBytes,
        'cache-control': 'no-store',
      });
      return reply.send(upload.receipt);
    },
  });
};
