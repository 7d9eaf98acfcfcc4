import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 20,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.md,
    },
    primary: { backgroundColor: colors.accent },
    disabledPrimary: { backgroundColor: colors.surfaceVariant, opacity: 1 },
    secondary: { backgroundColor: colors.surfaceVariant },
    destructive: { backgroundColor: colors.surfaceVariant },
    text: {
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      paddingHorizontal: SPACING.sm,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  });
