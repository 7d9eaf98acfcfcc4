import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      paddingHorizontal: 14,
      paddingVertical: 7,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  });
