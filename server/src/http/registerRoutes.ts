import type { FastifyInstance } from 'fastify';
import { requireAuthentication } from '../auth/authenticationHook';
import { registerAuthRoutes } from '../auth/routes';
import type { ServerContext } from '../context';
import { registerEntryRoutes } from '../entries/routes';
import { registerPreviewRoutes } from '../previews/routes';
import { registerTrashRoutes } from '../trash/routes';
import { registerUploadRoutes } from '../uploads/routes';
import { registerVersionRoutes } from '../versions/routes';
import type { RoutePlugin } from './types';

const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAuthRoutes,
  registerEntryRoutes,
  registerPreviewRoutes,
  registerTrashRoutes,
  registerUploadRoutes,
  registerVersionRoutes,
];

export async function registerRoutes(
  httpServer: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  requireAuthentication(httpServer, context.database);
  for (const plugin of ROUTE_PLUGINS) await httpServer.register(plugin, context);
  httpServer.get('/openapi.json', { config: { isPublic: true } }, () => httpServer.swagger());
}
