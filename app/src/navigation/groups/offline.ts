export type OfflineParamList = Record<never, never>;

/** Maps each route name of OfflineParamList to its screen component. */
export const OFFLINE_SCREENS = {};
