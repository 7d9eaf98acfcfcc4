import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/connection';
import { authenticateToken, type Session } from './service';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts a route from bearer authentication. `request.session` is then unset. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    session: Session;
  }
}

export function requireAuthentication(httpServer: FastifyInstance, database: Database): void {
  httpServer.decorateRequest('session');
  httpServer.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.session = await authenticateToken(database, token);
  });
}
