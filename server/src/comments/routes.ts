import type { RoutePlugin } from '../http/types';

export const registerCommentRoutes: RoutePlugin = async () => {};
