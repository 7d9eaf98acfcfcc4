import { ViewerScreen } from '@/screens/ViewerScreen';
import type { ViewerParams } from '../viewerParams';

export type ViewerParamList = { Viewer: ViewerParams };

/** Maps each route name of ViewerParamList to its screen component. */
export const VIEWER_SCREENS = { Viewer: ViewerScreen };
