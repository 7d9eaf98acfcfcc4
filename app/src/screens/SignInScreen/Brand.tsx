import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import logo from '../../../assets/logo.png';
import { styles } from './styles';

/** The logo, name and tagline. The compact form is one line, which leaves room for more fields. */
export function Brand({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={isCompact ? styles.compactBrand : styles.brand}>
      <Image source={logo} style={isCompact ? styles.compactLogo : styles.logo} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        Hayloft
      </AppText>
      {!isCompact && (
        <AppText
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.tagline}
        >
          {'Your files and photos,\non your own server'}
        </AppText>
      )}
    </View>
  );
}
