export type OrganizeParamList = {
  Search: undefined;
  Trash: undefined;
  LabelManager: undefined;
  Label: { labelId: string };
};

/** Maps each route name of OrganizeParamList to its screen component. */
export const ORGANIZE_SCREENS = {};
