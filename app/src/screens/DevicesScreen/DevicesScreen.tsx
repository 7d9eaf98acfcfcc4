import type { DeviceSession } from '@hayloft/contract/account';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { StackHeader } from '@/components/Header';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionCard } from '@/components/SectionCard';
import { useDevices } from '@/hooks/settings/useDevices';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen(): ReactElement {
  const { data: devices, error, reloadData, removeDevice } = useDevices();
  const openOverlay = useOpenOverlay();

  function confirmRemoval(device: DeviceSession): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title={`Remove “${device.deviceName}”?`}
        message="It loses access at once. When it next reaches your server, it erases its offline files, cache and unsent changes."
        confirmLabel="Remove device"
        onConfirm={() => removeDevice(device)}
      />,
    );
  }

  return (
    <Screen>
      <StackHeader title="Devices" />
      <ScrollContent>
        {!devices && <LoadStatus error={error} onRetry={reloadData} />}
        {devices && (
          <>
            <SectionCard>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onRemove={confirmRemoval} />
              ))}
            </SectionCard>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              Lost a phone? Remove it here, and change your password.
            </AppText>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
