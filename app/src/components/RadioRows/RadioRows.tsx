import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../CheckMark';
import { OptionRow, type OptionRowProps } from '../OptionRow';
import { Touchable } from '../Touchable';

interface RadioRowsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Pick<OptionRowProps, 'icon' | 'label' | 'description'> & { value: Value })[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function RadioRows<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: RadioRowsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value, ...rowProps }) => (
        <Touchable
          key={rowProps.label}
          role="radio"
          aria-label={rowProps.label}
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
        >
          <OptionRow {...rowProps} trailing={<CheckMark isChecked={value === selectedValue} />} />
        </Touchable>
      ))}
    </View>
  );
}
