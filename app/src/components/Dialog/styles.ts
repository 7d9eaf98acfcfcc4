import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.md,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADII.xl,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
