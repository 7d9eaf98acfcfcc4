import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  section: { gap: 12, paddingVertical: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  statusTile: { marginRight: 12 },
  summaryTexts: { flex: 1 },
  lastSuccess: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -SPACING.sm,
  },
  lastSuccessText: { flexShrink: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
});
