import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  // The list spans the sheet's width, so that it does not clip the shadows of its cards.
  list: { flex: 1, marginHorizontal: -SPACING.md },
  listContent: { paddingHorizontal: SPACING.md },
  note: { paddingVertical: SPACING.md, textAlign: 'center' },
});
