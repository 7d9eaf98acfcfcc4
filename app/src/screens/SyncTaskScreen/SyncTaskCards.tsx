import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { WifiOnlyRow } from '@/components/WifiOnlyRow';
import { SYNC_DIRECTIONS } from '@/constants/syncDirections';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncTaskActions } from '@/hooks/sync/useSyncTaskActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatRelativeDate } from '@/utils/formatting';
import { DeletionRequestCard } from './DeletionRequestCard';
import { styles } from './styles';
import { SyncErrorCard } from './SyncErrorCard';

export function SyncTaskCards({ task }: { task: SyncTask }): ReactElement {
  const { folderSync, platform } = useSession();
  const { pushScreen } = useAppNavigation();
  const { showError } = useToast();
  const actions = useSyncTaskActions(task);
  const status = useSyncStatus(task);
  const { id, deletionRequest, error, lastRunAt, remoteFolderId, remotePath } = task;

  return (
    <View style={styles.cards}>
      {deletionRequest && <DeletionRequestCard task={task} request={deletionRequest} />}
      {error && <SyncErrorCard taskId={id} error={error} />}
      <SectionCard>
        <OptionRow
          icon="time-outline"
          label={status.text}
          description={
            lastRunAt === null
              ? 'Not run yet'
              : `Last run: ${formatRelativeDate(lastRunAt, platform.clock.getTime())}`
          }
        />
        <OptionRow {...SYNC_DIRECTIONS[task.direction]} />
        <OptionRow
          icon="server-outline"
          label="Folder on your server"
          description={remotePath.join(' › ')}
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
        {actions.map((action) => (
          <OptionRow key={action.label} {...action} />
        ))}
      </SectionCard>
    </View>
  );
}
