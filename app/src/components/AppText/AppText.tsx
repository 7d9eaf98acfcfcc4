import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant, type ThemeColors } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useThemedStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return <Text style={[TEXT_STYLES[variant], { color: colors[color] }, style]} {...textProps} />;
}
