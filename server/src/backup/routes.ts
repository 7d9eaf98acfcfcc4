import type { RoutePlugin } from '../http/types';

export const registerBackupRoutes: RoutePlugin = async () => {};
