import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    thumbnail: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.sm,
      backgroundColor: colors.surfaceVariant,
    },
  });
