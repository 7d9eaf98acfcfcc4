import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

interface ChipProps {
  label: string;
  role: 'tab' | 'radio' | 'button';
  isSelected: boolean;
  /** Marks a chip that opens a sheet of options. */
  hasChevron?: boolean;
  /** Marks a chip that a tap removes. */
  isRemovable?: boolean;
  /** Takes a share of the free width in its row. */
  isStretched?: boolean;
  maxFontSizeMultiplier?: number;
  onPress(): void;
}

export function Chip({
  label,
  role,
  isSelected,
  hasChevron,
  isRemovable,
  isStretched,
  maxFontSizeMultiplier,
  onPress,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const stateProps =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  const color = isSelected ? 'accentText' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : label}
      {...stateProps}
      onPress={() => onPress()}
      style={[styles.touchTarget, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.stretchedChip,
          isSelected && styles.selectedChip,
        ]}
      >
        <AppText
          variant="label"
          color={color}
          style={styles.label}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={14} color={color} />}
        {isRemovable && <Icon name="close" size={14} color={color} />}
      </View>
    </Touchable>
  );
}
