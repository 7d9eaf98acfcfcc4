import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING, TEXT_STYLES } from '@/constants/themes';

export const styles = StyleSheet.create({
  // Reserves the path's row, so that the list does not move when the path loads.
  heading: {
    minHeight: TEXT_STYLES.display.lineHeight + MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
  },
  title: { textAlign: 'center' },
  role: { paddingTop: 12, textAlign: 'center' },
});
