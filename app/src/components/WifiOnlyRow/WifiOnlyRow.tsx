import type { ReactElement } from 'react';
import { SwitchRow } from '../SwitchRow';

interface WifiOnlyRowProps {
  value: boolean;
  onChange(wifiOnly: boolean): void;
}

export function WifiOnlyRow(switchProps: WifiOnlyRowProps): ReactElement {
  return (
    <SwitchRow
      icon="wifi-outline"
      label="Wi-Fi only"
      description="Waits when you are on mobile data"
      {...switchProps}
    />
  );
}
