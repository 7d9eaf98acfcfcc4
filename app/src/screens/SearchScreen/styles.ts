import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING, TEXT_STYLES, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingLeft: SPACING.sm,
      paddingRight: SPACING.md,
    },
    field: {
      width: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADII.xl,
      backgroundColor: colors.surface,
    },
    fieldIcon: { width: MIN_TOUCH_TARGET, alignItems: 'center' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
      color: colors.onSurface,
    },
    filterBar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.md,
    },
  });
