import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture');

it.each(
  Platform.select({
    android: [
      [true, 'preventScreenCaptureAsync'],
      [false, 'allowScreenCaptureAsync'],
    ],
    ios: [
      [true, 'enableAppSwitcherProtectionAsync'],
      [false, 'disableAppSwitcherProtectionAsync'],
    ],
  }),
)('sets isHidden to %s with %s', async (isHidden, expectedFunctionName) => {
  await appSwitcher.setPreviewHidden(isHidden);
  expect(ScreenCapture[expectedFunctionName]).toHaveBeenCalledTimes(1);
});
