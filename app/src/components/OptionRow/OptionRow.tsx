import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { ThemeColors } from '@/constants/themes';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { styles } from './styles';

export interface OptionRowProps {
  /** Decorative: it is omitted at large text sizes. */
  icon?: IconName;
  iconColor?: keyof ThemeColors;
  label: string;
  description?: string;
  /** Limits a `description` of unbounded length, such as a path, to two lines. */
  truncatesDescription?: boolean;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
  /** A text button for a row that has no `onPress`. At large text sizes it goes below the text. */
  action?: ButtonProps;
}

/** A row of a menu or a settings card. */
export function OptionRow({
  icon,
  iconColor,
  label,
  description,
  truncatesDescription,
  onPress,
  isDestructive,
  isDisabled,
  hasChevron,
  trailing,
  action,
}: OptionRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'onSurface';
  const isTextLarge = useIsTextLarge();
  const actionButton = action && (
    <View style={styles.action}>
      <Button variant="text" {...action} />
    </View>
  );
  const content = (
    <>
      {icon && !isTextLarge && <IconTile name={icon} color={iconColor ?? color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color} numberOfLines={isTextLarge ? 4 : 2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={truncatesDescription ? 2 : undefined}
          >
            {description}
          </AppText>
        )}
        {isTextLarge && actionButton}
      </View>
      {!isTextLarge && actionButton}
      {hasChevron ? <Icon name="chevron-forward" size={20} color="onSurfaceVariant" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
