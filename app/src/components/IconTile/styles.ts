import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceVariant,
    },
  });
