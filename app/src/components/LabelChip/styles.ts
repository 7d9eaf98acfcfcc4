import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '@/constants/themes';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chips: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACING.xs,
      marginTop: 2,
    },
    chip: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    dot: { width: 8, height: 8, borderRadius: RADII.pill },
    name: { flexShrink: 1 },
  });
