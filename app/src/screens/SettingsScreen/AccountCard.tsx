import type { ReactElement } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { SignOutDialog } from './SignOutDialog';

export function AccountCard(): ReactElement {
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();
  return (
    <SectionCard title="Account">
      <OptionRow
        icon="phone-portrait-outline"
        label="Signed-in devices"
        description="Cut off a lost phone"
        hasChevron
        onPress={() => pushScreen('Devices')}
      />
      <OptionRow
        icon="key-outline"
        label="Change password"
        description="Signs out your other devices"
        hasChevron
        onPress={() => pushScreen('ChangePassword')}
      />
      <OptionRow
        icon="globe-outline"
        label="Change server address"
        description="For when your server has moved"
        hasChevron
        onPress={() => pushScreen('ServerAddress')}
      />
      <OptionRow
        icon="log-out-outline"
        label="Sign out"
        description="Removes this account from the app"
        isDestructive
        onPress={() => openOverlay(<SignOutDialog />)}
      />
    </SectionCard>
  );
}
