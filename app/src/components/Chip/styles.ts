import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchTarget: {
      minHeight: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: SPACING.xs,
    },
    stretchedTarget: { flexGrow: 1 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    stretchedChip: { paddingHorizontal: SPACING.sm },
    label: { flexShrink: 1 },
    selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  });
