import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  path: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  ancestor: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '30%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  name: { flexShrink: 1 },
});
