import type { RoutePlugin } from '../http/types';

export const registerSearchRoutes: RoutePlugin = async () => {};
