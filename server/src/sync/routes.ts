import type { RoutePlugin } from '../http/types';

export const registerSyncRoutes: RoutePlugin = async () => {};
