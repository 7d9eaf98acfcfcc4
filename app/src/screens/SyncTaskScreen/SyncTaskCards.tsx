import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { WifiOnlyRow } from '@/components/WifiOnlyRow';
import { SYNC_DIRECTIONS } from '@/constants/syncDirections';
import { useSyncTaskActions } from '@/hooks/sync/useSyncTaskActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { DeletionRequestCard } from './DeletionRequestCard';
import { styles } from './styles';
import { SyncErrorCard } from './SyncErrorCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncTaskCards({ task }: { task: SyncTask }): ReactElement {
  const { folderSync } = useSession();
  const { pushScreen } = useAppNavigation();
  const { showError } = useToast();
  const { deleteAction } = useSyncTaskActions(task);
  const { id, deletionRequest, error, remoteFolderId, remotePath } = task;

  return (
    <View style={styles.cards}>
      {deletionRequest && <DeletionRequestCard task={task} request={deletionRequest} />}
      {error && <SyncErrorCard taskId={id} error={error} />}
      <SyncStatusCard task={task} />
      <SectionCard>
        <OptionRow {...SYNC_DIRECTIONS[task.direction]} />
        <OptionRow
          icon="server-outline"
          label="Folder on your server"
          description={remotePath.join(' › ')}
          truncatesDescription
          hasChevron
          onPress={() =>
            pushScreen('Folder', { folderId: remoteFolderId, name: remotePath.at(-1) ?? '' })
          }
        />
        <WifiOnlyRow
          value={task.wifiOnly}
          onChange={(wifiOnly) => folderSync.setWifiOnly(id, wifiOnly).catch(showError)}
        />
      </SectionCard>
      <SectionCard>
        <OptionRow {...deleteAction} />
      </SectionCard>
    </View>
  );
}
