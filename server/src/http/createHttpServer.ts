import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_JSON_BODY_BYTES } from '@hayloft/contract/limits';
import { SERVER_VERSION } from '@hayloft/contract/version';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { compressJson } from './compressJson';
import { createErrorResponse } from './errorResponse';

/** Logs the route pattern and never the URL, which can hold a signature or a search query. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, clientAddress: request.ip };
}

export async function createHttpServer({
  config,
  logger,
}: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger.child(
    {},
    { serializers: { req: serializeRequest } },
  );
  const httpServer = fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustedProxies,
    // closeHttpServer closes the connections.
    forceCloseConnections: false,
  });

  httpServer.setValidatorCompiler(validatorCompiler);
  httpServer.setSerializerCompiler(serializerCompiler);
  // A phone's HTTP cache would keep listings and comments on disk after sign-out.
  httpServer.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  httpServer.addHook('onSend', compressJson);
  httpServer.setErrorHandler((error, request, reply) => {
    const { status, body } = createErrorResponse(error, request.log);
    return reply.code(status).send(body);
  });
  httpServer.setNotFoundHandler((request) => {
    throw new RequestError('not_found', `No ${request.method} route matches this URL`);
  });

  // The HTTPS proxy decides on HSTS, because it applies to every service on the host name.
  await httpServer.register(helmet, { hsts: false });
  // Must precede the authentication hook, or the socket of a refused upgrade stays open.
  await httpServer.register(websocket, { options: { maxPayload: 1024 } });
  await httpServer.register(swagger, {
    openapi: {
      info: { title: 'Hayloft', version: SERVER_VERSION },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return httpServer;
}
