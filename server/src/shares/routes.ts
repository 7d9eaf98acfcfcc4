import type { RoutePlugin } from '../http/types';
import { registerSharedListRoutes } from './listingRoutes';

export const registerShareRoutes: RoutePlugin = async (server, context) => {
  await server.register(registerSharedListRoutes, context);
};
