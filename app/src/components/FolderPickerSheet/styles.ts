import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  // The list spans the sheet's width, so that it does not clip the shadows of its cards.
  list: { flex: 1, marginHorizontal: -SPACING.md, marginTop: -SPACING.md },
  listContent: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  emptyText: { padding: SPACING.xl, textAlign: 'center' },
  locations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  rootList: { marginTop: 0 },
  note: { textAlign: 'center' },
  footer: { gap: SPACING.xs },
});
