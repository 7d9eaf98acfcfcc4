import { StyleSheet } from 'react-native';
import { RADII, SPACING, TEXT_STYLES, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADII.md,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.accentText },
    invalidBox: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      maxHeight: 140,
      paddingHorizontal: 14,
      paddingVertical: 12,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
      color: colors.onSurface,
    },
  });
