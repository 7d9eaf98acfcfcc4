import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StatusBanners } from '@/components/StatusBanners';
import { SyncTaskList } from '@/components/SyncTaskList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PhotoBackupCard } from './PhotoBackupCard';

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
      <StatusBanners offlineMessage="Backup and sync will catch up." />
      <SyncTaskList header={<PhotoBackupCard />} />
    </Screen>
  );
}
