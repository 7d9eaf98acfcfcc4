import type { RoutePlugin } from '../http/types';

export const registerTranscriptionRoutes: RoutePlugin = async () => {};
