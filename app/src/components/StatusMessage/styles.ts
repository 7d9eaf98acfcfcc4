import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.lg,
    },
    iconCircle: {
      width: 80,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.accentContainer,
    },
    text: { maxWidth: 320, textAlign: 'center' },
    action: { marginTop: SPACING.md },
  });
