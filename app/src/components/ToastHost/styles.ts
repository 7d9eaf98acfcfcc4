import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, RADII, SPACING } from '@/constants/themes';

export const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: DARK_THEME.colors.outline,
    boxShadow: LIGHT_THEME.shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, minWidth: 0, marginVertical: SPACING.sm, pointerEvents: 'none' },
});
