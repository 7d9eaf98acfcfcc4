import type { ReactElement } from 'react';
import type { IconName } from '@/constants/icons';
import type { ThemeColors } from '@/constants/themes';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof ThemeColors;
  iconSize?: number;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  hasBackground,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && styles.background]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
