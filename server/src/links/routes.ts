import type { RoutePlugin } from '../http/types';

export const registerLinkRoutes: RoutePlugin = async () => {};
