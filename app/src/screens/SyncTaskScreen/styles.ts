import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingTop: SPACING.sm },
  noticeContent: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
