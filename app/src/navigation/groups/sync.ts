import { AddSyncTaskScreen } from '@/screens/AddSyncTaskScreen';
import { SyncTaskScreen } from '@/screens/SyncTaskScreen';

export type { SyncParamList } from '../syncRoutes';

/** Maps each route name of SyncParamList to its screen component. */
export const SYNC_SCREENS = { AddSyncTask: AddSyncTaskScreen, SyncTask: SyncTaskScreen };
