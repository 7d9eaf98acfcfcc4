import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { OptionRow, type OptionRowProps } from '../OptionRow';

/** Has a contrast of 3:1 with the white thumb, and with the cards of both themes. */
const OFF_TRACK_COLOR = '#8A8577';

interface SwitchRowProps extends Pick<
  OptionRowProps,
  'icon' | 'label' | 'description' | 'truncatesDescription' | 'isDisabled'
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
          trackColor={{ true: colors.accent, false: OFF_TRACK_COLOR }}
          ios_backgroundColor={OFF_TRACK_COLOR}
        />
      }
    />
  );
}
