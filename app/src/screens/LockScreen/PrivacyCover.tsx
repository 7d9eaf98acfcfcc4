import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/hooks/useThemedStyles';
import logo from '../../../assets/logo.png';
import { styles } from './styles';

/** What the app switcher shows while a passcode is set. */
export function PrivacyCover(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <Image source={logo} accessibilityLabel="Hayloft" style={styles.coverLogo} />
    </View>
  );
}
