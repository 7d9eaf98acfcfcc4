import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { PasscodePad } from '@/components/PasscodePad';
import { Screen } from '@/components/Screen';
import { useBiometricUnlock } from '@/hooks/passcode/useBiometricUnlock';
import { usePasscodeCheck } from '@/hooks/passcode/usePasscodeCheck';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useAppTheme } from '@/hooks/useThemedStyles';
import logo from '../../../assets/logo.png';
import { ForgotPasscodeDialog } from './ForgotPasscodeDialog';
import { styles } from './styles';

export function LockScreen(): ReactElement {
  const { scheme } = useAppTheme();
  const openOverlay = useOpenOverlay();
  const padProps = usePasscodeCheck();
  const biometricAction = useBiometricUnlock();
  // Back and the keyboard must not reach the screen or the sheet below the lock.
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Screen>
      <StatusBar hidden={false} style={scheme === 'dark' ? 'light' : 'dark'} />
      <PasscodePad
        {...padProps}
        title="Enter your passcode"
        illustration={<Image source={logo} style={styles.logo} />}
        keypadAction={biometricAction}
      >
        <Button
          variant="text"
          label="Forgot passcode"
          onPress={() => openOverlay(<ForgotPasscodeDialog />)}
        />
      </PasscodePad>
    </Screen>
  );
}
