import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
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
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
