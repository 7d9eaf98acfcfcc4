import type { ViewStyle } from 'react-native';
import { RADII, type Theme } from './themes';

export function getCardStyle({ colors, shadows }: Theme): ViewStyle {
  return { backgroundColor: colors.surface, borderRadius: RADII.md, boxShadow: shadows.resting };
}
