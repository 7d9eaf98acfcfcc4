import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingTop: SPACING.sm },
  errorContent: { gap: SPACING.md, paddingBottom: SPACING.sm },
  question: { paddingBottom: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
