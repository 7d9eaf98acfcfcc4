import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.onSurfaceVariant,
      backgroundColor: `${colors.surface}99`,
    },
    checkedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
