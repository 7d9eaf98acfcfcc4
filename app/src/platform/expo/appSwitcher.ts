import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from '../security';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher: AppSwitcher = {
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android')
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
