import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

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
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      padding: SPACING.xs,
    },
    pageBorder: { borderWidth: 1, borderRadius: RADII.sm, borderColor: colors.outline },
    badge: { padding: SPACING.xs, borderRadius: RADII.sm, backgroundColor: colors.surfaceVariant },
  });
