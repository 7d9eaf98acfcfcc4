import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADII.pill },
  segment: { minWidth: 5, flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
});
