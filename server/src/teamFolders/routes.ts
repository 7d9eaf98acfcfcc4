import type { RoutePlugin } from '../http/types';

export const registerTeamFolderRoutes: RoutePlugin = async () => {};
