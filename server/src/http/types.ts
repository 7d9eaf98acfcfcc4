import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';

export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;
