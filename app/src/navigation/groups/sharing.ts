import { NotificationsScreen } from '@/screens/NotificationsScreen';

export type SharingParamList = { Notifications: undefined };

/** Maps each route name of SharingParamList to its screen component. */
export const SHARING_SCREENS = { Notifications: NotificationsScreen };
