export type EnginesParamList = Record<never, never>;

/** Maps each route name of EnginesParamList to its screen component. */
export const ENGINES_SCREENS = {};
