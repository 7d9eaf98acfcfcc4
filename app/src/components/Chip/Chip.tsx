import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { createStyles } from './styles';

interface ChipProps {
  label: string;
  role: 'tab' | 'radio' | 'button';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const stateProps =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...stateProps}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={isSelected ? 'accentText' : 'onSurfaceVariant'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
