import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { styles } from './styles';

/** This many options fit in one row, which they fill like a segmented control. */
const MAX_STRETCHED_OPTIONS = 4;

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
            isStretched={options.length <= MAX_STRETCHED_OPTIONS}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
