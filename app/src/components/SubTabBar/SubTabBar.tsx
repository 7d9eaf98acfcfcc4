import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../Chip';
import type { ChoiceProps } from '../ChoiceChips';
import { styles } from './styles';

export function SubTabBar<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
