import { StyleSheet } from 'react-native';
import { RADII, SPACING, TAB_BAR_HEIGHT, type Theme } from '@/constants/themes';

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
    item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    marker: {
      position: 'absolute',
      top: 0,
      width: 32,
      height: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  });
