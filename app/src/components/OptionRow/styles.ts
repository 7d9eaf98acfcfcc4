import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  // Offsets the button's padding, so that its label aligns with the edge of the row.
  action: { alignItems: 'flex-start', marginHorizontal: -SPACING.sm },
});
