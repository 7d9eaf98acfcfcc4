import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { OptionRow, type OptionRowProps } from '../OptionRow';

interface SwitchRowProps extends Pick<
  OptionRowProps,
  'icon' | 'label' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <OptionRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor="#FFFFFF"
          trackColor={{ true: colors.accent, false: colors.onSurfaceVariant }}
          ios_backgroundColor={colors.onSurfaceVariant}
        />
      }
    />
  );
}
