import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  preview: { maxWidth: '40%', marginRight: 12 },
  swatchField: { gap: SPACING.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchTarget: {
    width: '20%',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
