import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginVertical: SPACING.xs,
      paddingLeft: 12,
      paddingRight: SPACING.sm,
      borderRadius: RADII.md,
      backgroundColor: colors.accentContainer,
    },
    texts: { flex: 1, paddingVertical: SPACING.sm },
  });
