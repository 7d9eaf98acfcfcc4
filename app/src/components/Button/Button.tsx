import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

const TEXT_COLORS = {
  primary: 'onAccent',
  secondary: 'onSurface',
  destructive: 'danger',
  text: 'accentText',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const isDisabledPrimary = isDisabled && variant === 'primary';
  const color = isDisabledPrimary ? 'onSurfaceVariant' : TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isDisabledPrimary && styles.disabledPrimary]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'bodyStrong'}
        color={color}
        // A text button shares its row with a title or a message.
        maxFontSizeMultiplier={variant === 'text' ? MAX_FIXED_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
