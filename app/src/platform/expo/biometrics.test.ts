import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');

it.each([SecurityLevel.NONE, SecurityLevel.SECRET, SecurityLevel.BIOMETRIC_WEAK])(
  'offers no method at security level %i',
  async (level) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
    expect(await biometrics.getMethodName()).toBeNull();
  },
);

it("returns the platform's name for an enrolled method", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest
    .mocked(supportedAuthenticationTypesAsync)
    .mockResolvedValue([AuthenticationType.FINGERPRINT]);
  expect(await biometrics.getMethodName()).toBe(
    Platform.select({ ios: 'Touch ID', android: 'fingerprint or face' }),
  );
});

it("does not accept the phone's own PIN", async () => {
  jest
    .mocked(authenticateAsync)
    .mockImplementation(async ({ disableDeviceFallback }) =>
      disableDeviceFallback ? { success: false, error: 'lockout' } : { success: true },
    );
  expect(await biometrics.authenticateUser('Unlock Hayloft')).toBe(false);
});
