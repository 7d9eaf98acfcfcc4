import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  // A value that does not fit beside its name moves to the next line.
  property: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 6,
  },
  propertyValue: { maxWidth: '100%' },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
