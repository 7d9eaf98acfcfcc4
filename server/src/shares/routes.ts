import type { RoutePlugin } from '../http/types';

export const registerShareRoutes: RoutePlugin = async () => {};
