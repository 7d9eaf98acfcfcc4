import type { RoutePlugin } from '../http/types';

export const registerLabelRoutes: RoutePlugin = async () => {};
