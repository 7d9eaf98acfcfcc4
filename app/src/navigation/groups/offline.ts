import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { DevicesScreen } from '@/screens/DevicesScreen';
import { OfflineFilesScreen } from '@/screens/OfflineFilesScreen';
import { ServerAddressScreen } from '@/screens/ServerAddressScreen';

export type OfflineParamList = {
  OfflineFiles: undefined;
  Devices: undefined;
  ChangePassword: undefined;
  ServerAddress: undefined;
};

/** Maps each route name of OfflineParamList to its screen component. */
export const OFFLINE_SCREENS = {
  OfflineFiles: OfflineFilesScreen,
  Devices: DevicesScreen,
  ChangePassword: ChangePasswordScreen,
  ServerAddress: ServerAddressScreen,
};
