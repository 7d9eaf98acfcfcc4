import { requireOptionalNativeModule } from 'expo';

/** The local Expo module in `modules/hayloft-network`. */
interface HayloftNetworkModule {
  /** Also true for a VPN that runs over Wi-Fi. */
  usesWifi(): Promise<boolean>;
}

/** Null on Android, where expo-network itself reports the transport below a VPN. */
export const hayloftNetwork = requireOptionalNativeModule<HayloftNetworkModule>('HayloftNetwork');
