import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  property: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 6 },
  propertyValue: { flex: 1, textAlign: 'right' },
  currentMark: { paddingHorizontal: SPACING.sm },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
