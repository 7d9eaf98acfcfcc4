export type SharingParamList = Record<never, never>;

/** Maps each route name of SharingParamList to its screen component. */
export const SHARING_SCREENS = {};
