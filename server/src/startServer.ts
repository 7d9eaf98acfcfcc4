import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { closeContext, openContext, type ContextOptions, type ServerContext } from './context';
import { RequestError } from './errors';
import { closeHttpServer } from './http/closeHttpServer';
import { createHttpServer } from './http/createHttpServer';
import { registerRoutes } from './http/registerRoutes';
import { startJobRunner } from './jobs/runner';
import { listPrerequisiteWarnings } from './programs/prerequisites';
import { requireMatchingDataDirectory } from './storage/dataDirectoryIdentity';

export interface ServerOptions extends ContextOptions {
  /** Runs before the routes and their authentication hook are registered. */
  extendHttpServer?: (httpServer: FastifyInstance, context: ServerContext) => Promise<void>;
}

export interface RunningServer {
  context: ServerContext;
  httpServer: FastifyInstance;
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const context = await openContext(config, options);
  await requireMatchingDataDirectory(context);
  for (const warning of listPrerequisiteWarnings(context)) context.logger.warn(warning);
  const httpServer = await createHttpServer(context);
  await options.extendHttpServer?.(httpServer, context);
  await registerRoutes(httpServer, context);
  await httpServer.listen({ host: config.host, port: config.port });
  const jobRunner = await startJobRunner(context);

  return {
    context,
    httpServer,
    async stop() {
      context.logger.info('Stopping');
      context.shutdown.abort(new RequestError('unavailable', 'The server is restarting'));
      await closeHttpServer(httpServer);
      await jobRunner.stop();
      await closeContext(context);
    },
  };
}
