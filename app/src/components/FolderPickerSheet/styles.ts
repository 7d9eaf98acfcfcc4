import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  // The list spans the sheet's width, so that it does not clip the shadows of its cards.
  list: { flex: 1, marginHorizontal: -SPACING.md, marginTop: -SPACING.md },
  listContent: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  emptyText: { padding: SPACING.lg, textAlign: 'center' },
  locationBar: { marginHorizontal: -SPACING.md },
  locations: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  rootList: { marginTop: 0 },
  footer: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
