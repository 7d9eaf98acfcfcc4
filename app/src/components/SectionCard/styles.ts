import { StyleSheet } from 'react-native';
import { getCardStyle } from '@/constants/styles';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      borderRadius: RADII.lg,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    title: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  });
