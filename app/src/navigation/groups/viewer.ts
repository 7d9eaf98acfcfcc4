export type ViewerParamList = Record<never, never>;

/** Maps each route name of ViewerParamList to its screen component. */
export const VIEWER_SCREENS = {};
