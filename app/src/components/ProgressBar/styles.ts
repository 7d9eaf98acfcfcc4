import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      height: 8,
      overflow: 'hidden',
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  });
