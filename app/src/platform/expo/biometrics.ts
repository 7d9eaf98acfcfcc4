import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Biometrics } from '../security';

export const biometrics: Biometrics = {
  async getMethodName() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    // Android reports the sensors that it has, but not which of them is enrolled.
    if (Platform.OS === 'android') return 'fingerprint or face';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },

  async authenticateUser(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancel',
      // The phone's own PIN must not replace the app's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
