import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { styles } from './styles';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A titled radio group of chips. */
export function ChoiceChips<Value>({
  title,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { title: string }): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <AppText variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
