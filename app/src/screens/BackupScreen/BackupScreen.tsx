import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function BackupScreen(): ReactElement {
  const { pushScreen } = useAppNavigation();
  return (
    <Screen>
      <TabHeader title="Backup">
        <IconButton
          icon="swap-vertical"
          label="Transfers"
          onPress={() => pushScreen('Transfers')}
        />
      </TabHeader>
      <StatusMessage icon="cloud-upload-outline" title="Not available in this version" />
    </Screen>
  );
}
