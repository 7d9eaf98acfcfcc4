import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from '@/constants/icons';
import type { ThemeColors } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useThemedStyles';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  /** A colour value outside the theme. It overrides `color`. */
  tint?: string;
}

export function Icon({ name, size = 24, color = 'onSurface', tint }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
