import type { FastifyInstance } from 'fastify';
import { registerAccountRoutes } from '../account/routes';
import { requireAuthentication } from '../auth/authenticationHook';
import { registerAuthRoutes } from '../auth/routes';
import { registerBackupRoutes } from '../backup/routes';
import { registerCommentRoutes } from '../comments/routes';
import type { ServerContext } from '../context';
import { registerConversionRoutes } from '../conversion/routes';
import { registerDetailRoutes } from '../details/routes';
import { registerEntryRoutes } from '../entries/routes';
import { registerEventRoutes } from '../events/routes';
import { registerHealthRoutes } from '../health/routes';
import { registerJobRoutes } from '../jobs/routes';
import { registerLabelRoutes } from '../labels/routes';
import { registerLinkRoutes } from '../links/routes';
import { registerNotificationRoutes } from '../notifications/routes';
import { registerPreviewRoutes } from '../previews/routes';
import { registerRecentRoutes } from '../recent/routes';
import { registerSearchRoutes } from '../search/routes';
import { registerShareRoutes } from '../shares/routes';
import { registerSyncRoutes } from '../sync/routes';
import { registerTeamFolderRoutes } from '../teamFolders/routes';
import { registerTranscriptionRoutes } from '../transcription/routes';
import { registerTrashRoutes } from '../trash/routes';
import { registerBatchUploadRoutes } from '../uploads/batchRoutes';
import { registerUploadRoutes } from '../uploads/routes';
import { registerVersionRoutes } from '../versions/routes';
import type { RoutePlugin } from './types';

const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAccountRoutes,
  registerAuthRoutes,
  registerBackupRoutes,
  registerBatchUploadRoutes,
  registerCommentRoutes,
  registerConversionRoutes,
  registerDetailRoutes,
  registerEntryRoutes,
  registerEventRoutes,
  registerHealthRoutes,
  registerJobRoutes,
  registerLabelRoutes,
  registerLinkRoutes,
  registerNotificationRoutes,
  registerPreviewRoutes,
  registerRecentRoutes,
  registerSearchRoutes,
  registerShareRoutes,
  registerSyncRoutes,
  registerTeamFolderRoutes,
  registerTranscriptionRoutes,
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
