import { registerBackupRoutes } from '../backup/routes';
import { registerSyncRoutes } from '../sync/routes';
import { registerEventRoutes } from '../events/routes';
import { registerNotificationRoutes } from '../notifications/routes';
import { registerCommentRoutes } from '../comments/routes';
import { registerLinkRoutes } from '../links/routes';
import { registerShareRoutes } from '../shares/routes';
import { registerJobRoutes } from '../jobs/routes';
import { registerTranscriptionRoutes } from '../transcription/routes';
import { registerConversionRoutes } from '../conversion/routes';
import { registerDetailRoutes } from '../details/routes';
import { registerTeamFolderRoutes } from '../teamFolders/routes';
import { registerRecentRoutes } from '../recent/routes';
import { registerSearchRoutes } from '../search/routes';
import { registerLabelRoutes } from '../labels/routes';
import type { FastifyInstance } from 'fastify';
import { registerAccountRoutes } from '../account/routes';
import { requireAuthentication } from '../auth/authenticationHook';
import { registerAuthRoutes } from '../auth/routes';
import type { ServerContext } from '../context';
import { registerEntryRoutes } from '../entries/routes';
import { registerHealthRoutes } from '../health/routes';
import { registerPreviewRoutes } from '../previews/routes';
import { registerTrashRoutes } from '../trash/routes';
import { registerBatchUploadRoutes } from '../uploads/batchRoutes';
import { registerUploadRoutes } from '../uploads/routes';
import { registerVersionRoutes } from '../versions/routes';
import type { RoutePlugin } from './types';

const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAccountRoutes,
  registerAuthRoutes,
  registerBatchUploadRoutes,
  registerEntryRoutes,
  registerHealthRoutes,
  registerPreviewRoutes,
  registerTrashRoutes,
  registerUploadRoutes,
  registerVersionRoutes,
  registerLabelRoutes,
  registerSearchRoutes,
  registerRecentRoutes,
  registerTeamFolderRoutes,
  registerDetailRoutes,
  registerConversionRoutes,
  registerTranscriptionRoutes,
  registerJobRoutes,
  registerShareRoutes,
  registerLinkRoutes,
  registerCommentRoutes,
  registerNotificationRoutes,
  registerEventRoutes,
  registerSyncRoutes,
  registerBackupRoutes,
];

export async function registerRoutes(
  httpServer: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  requireAuthentication(httpServer, context.database);
  for (const plugin of ROUTE_PLUGINS) await httpServer.register(plugin, context);
  httpServer.get('/openapi.json', { config: { isPublic: true } }, () => httpServer.swagger());
}
