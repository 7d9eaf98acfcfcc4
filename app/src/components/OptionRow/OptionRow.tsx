import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { styles } from './styles';

export interface OptionRowProps {
  icon: IconName;
  label: string;
  description?: string;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
}

/** A row of a menu or a settings card. */
export function OptionRow({
  icon,
  label,
  description,
  onPress,
  isDestructive,
  isDisabled,
  hasChevron,
  trailing,
}: OptionRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'onSurface';
  const content = (
    <>
      <IconTile name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color} numberOfLines={2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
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
