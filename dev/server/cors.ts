import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser preview at `previewPort` call the API. */
export async function allowPreviewOrigin(
  httpServer: FastifyInstance,
  previewPort: string,
): Promise<void> {
  await httpServer.register(cors, {
    origin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
  });
  // The preview's WebSocket carries its token as the subprotocol. A phone sends the header.
  httpServer.addHook('onRequest', async ({ raw: { headers } }) => {
    const token = headers['sec-websocket-protocol'];
    if (token) headers.authorization = `Bearer ${token}`;
  });
  // The preview embeds media and pages from another origin. A phone's web view does not.
  httpServer.addHook('onSend', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    reply.raw.removeHeader('x-frame-options');
  });
}
