import type { RoutePlugin } from '../http/types';

export const registerEventRoutes: RoutePlugin = async () => {};
