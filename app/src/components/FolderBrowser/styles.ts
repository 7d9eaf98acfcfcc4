import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  sortBar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  entryCount: { flex: 1, marginRight: SPACING.sm, textAlign: 'right' },
  viewSwitch: { height: MIN_TOUCH_TARGET },
});
