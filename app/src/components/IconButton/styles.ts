import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADII, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    background: { borderRadius: RADII.md, backgroundColor: colors.surfaceVariant },
  });
