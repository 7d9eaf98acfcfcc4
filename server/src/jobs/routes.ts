import type { RoutePlugin } from '../http/types';

export const registerJobRoutes: RoutePlugin = async () => {};
