import type { RoutePlugin } from '../http/types';

export const registerRecentRoutes: RoutePlugin = async () => {};
