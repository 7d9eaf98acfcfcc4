import type { DeviceSession } from '@hayloft/contract/account';
import type { ReactElement } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { useDependencies } from '@/hooks/useDependencies';
import { formatRelativeDate } from '@/utils/formatting';

interface DeviceRowProps {
  device: DeviceSession;
  onRemove(device: DeviceSession): void;
}

export function DeviceRow({ device, onRemove }: DeviceRowProps): ReactElement {
  const nowMs = useDependencies().platform.clock.getTime();
  const { deviceName, createdAt, lastUsedAt, isCurrent, isSignedIn } = device;
  const activity = isCurrent ? 'This phone' : `Last used: ${formatRelativeDate(lastUsedAt, nowMs)}`;
  const status = isSignedIn ? `Signed in: ${formatRelativeDate(createdAt, nowMs)}` : 'Signed out';
  const removeAction = {
    label: 'Remove',
    accessibilityLabel: `Remove ${deviceName}`,
    onPress: () => onRemove(device),
  };

  return (
    <OptionRow
      icon="phone-portrait-outline"
      label={deviceName}
      description={`${activity}\n${status}`}
      action={isCurrent ? undefined : removeAction}
    />
  );
}
