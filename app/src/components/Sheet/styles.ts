import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    handle: { width: 40, backgroundColor: colors.outline },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
    tallContent: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    titles: { flex: 1 },
  });
