import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 3,
      right: 3,
      minWidth: 17,
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  });
