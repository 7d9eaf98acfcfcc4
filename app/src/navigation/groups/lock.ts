export type LockParamList = Record<never, never>;

/** Maps each route name of LockParamList to its screen component. */
export const LOCK_SCREENS = {};
