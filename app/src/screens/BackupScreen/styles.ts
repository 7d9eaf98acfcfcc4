import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  section: { gap: 12, paddingVertical: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryTexts: { flex: 1, marginLeft: 12 },
  lastSuccess: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
  },
  lastSuccessText: { flex: 1 },
});
