export type SyncParamList = Record<never, never>;

/** Maps each route name of SyncParamList to its screen component. */
export const SYNC_SCREENS = {};
