import type { RoutePlugin } from '../http/types';

export const registerConversionRoutes: RoutePlugin = async () => {};
