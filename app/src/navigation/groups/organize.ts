import { LabelManagerScreen } from '@/screens/LabelManagerScreen';
import { LabelScreen } from '@/screens/LabelScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TrashScreen } from '@/screens/TrashScreen';

export type OrganizeParamList = {
  Search: undefined;
  Trash: undefined;
  LabelManager: undefined;
  Label: { labelId: string };
};

/** Maps each route name of OrganizeParamList to its screen component. */
export const ORGANIZE_SCREENS = {
  Search: SearchScreen,
  Trash: TrashScreen,
  LabelManager: LabelManagerScreen,
  Label: LabelScreen,
};
