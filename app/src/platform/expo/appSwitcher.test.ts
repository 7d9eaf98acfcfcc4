import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture');

it("enables the platform's protection to hide the preview", async () => {
  await appSwitcher.setPreviewHidden(true);

  expect(
    Platform.select({ android: preventScreenCaptureAsync, ios: enableAppSwitcherProtectionAsync }),
  ).toHaveBeenCalledTimes(1);
});

it("disables the platform's protection to show the preview", async () => {
  await appSwitcher.setPreviewHidden(false);

  expect(
    Platform.select({ android: allowScreenCaptureAsync, ios: disableAppSwitcherProtectionAsync }),
  ).toHaveBeenCalledTimes(1);
});
