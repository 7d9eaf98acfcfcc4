import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TabHeader } from '@/components/Header';
import { OptionRow } from '@/components/OptionRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionCard } from '@/components/SectionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';

export function SettingsScreen(): ReactElement {
  const { auth } = useDependencies();
  const { account } = useSession();
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();

  function confirmSignOut(): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title="Sign out?"
        message="Uploads and changes that haven't reached the server will be discarded."
        confirmLabel="Sign out"
        onConfirm={() => auth.signOut()}
      />,
    );
  }

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <SectionCard title="Account">
          <OptionRow
            icon="person-outline"
            label={account.displayName}
            description={account.username}
          />
          <OptionRow icon="server-outline" label="Server" description={account.serverUrl} />
          <OptionRow
            icon="swap-vertical"
            label="Transfers"
            description="Uploads, downloads and waiting changes"
            hasChevron
            onPress={() => pushScreen('Transfers')}
          />
          <OptionRow
            icon="log-out-outline"
            label="Sign out"
            isDestructive
            onPress={confirmSignOut}
          />
        </SectionCard>
      </ScrollContent>
    </Screen>
  );
}
