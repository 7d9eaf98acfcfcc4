import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  cards: { gap: SPACING.md, paddingTop: SPACING.sm },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  noticeContent: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
