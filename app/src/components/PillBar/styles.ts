import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING, TAB_BAR_HEIGHT, type Theme } from '@/constants/themes';

export const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      width: '100%',
      maxWidth: 480,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.xl,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    // Tabs have equal widths. An action's width follows its label, which can be longer.
    tab: { flexBasis: 0 },
    item: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    marker: {
      position: 'absolute',
      top: 0,
      width: 32,
      height: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  });
