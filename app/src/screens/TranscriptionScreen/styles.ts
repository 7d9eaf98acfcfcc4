import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
    paragraph: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs, lineHeight: 26 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
