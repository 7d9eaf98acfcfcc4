import type { RoutePlugin } from '../http/types';

export const registerDetailRoutes: RoutePlugin = async () => {};
