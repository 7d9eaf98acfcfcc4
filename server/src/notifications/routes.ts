import type { RoutePlugin } from '../http/types';

export const registerNotificationRoutes: RoutePlugin = async () => {};
