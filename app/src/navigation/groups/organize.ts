export type OrganizeParamList = Record<never, never>;

/** Maps each route name of OrganizeParamList to its screen component. */
export const ORGANIZE_SCREENS = {};
