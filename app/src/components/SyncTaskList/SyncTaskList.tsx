import type { ReactElement } from 'react';
import { useSyncTask, useSyncTaskIds } from '@/hooks/sync/useSyncTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/utils/formatting';
import { ActionHeading } from '../ActionHeading';
import { Banner } from '../Banner';
import { CardList } from '../CardList';
import { OptionRow } from '../OptionRow';
import { SectionCard } from '../SectionCard';
import { styles } from './styles';
import { SyncTaskRow } from './SyncTaskRow';

/** The scrolling body of the Backup tab: `header`, followed by the sync tasks, stopped ones first. */
export function SyncTaskList({ header }: { header: ReactElement }): ReactElement {
  const { stoppedIds, otherIds } = useSyncTaskIds();
  const [firstStoppedId] = stoppedIds;
  const { pushScreen } = useAppNavigation();

  return (
    <CardList
      data={[...stoppedIds, ...otherIds]}
      keyExtractor={(taskId) => taskId}
      renderItem={({ item }) => <SyncTaskItem taskId={item} />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {firstStoppedId !== undefined && (
            <Banner
              isError
              icon="alert-circle-outline"
              message={`${formatCount(stoppedIds.length, 'sync task')} stopped`}
              action={{
                label: 'View',
                accessibilityLabel: 'View stopped task',
                onPress: () => pushScreen('SyncTask', { taskId: firstStoppedId }),
              }}
            />
          )}
          {header}
          <ActionHeading
            title="Sync tasks"
            action={{ label: 'Add task', onPress: () => pushScreen('AddSyncTask') }}
          />
        </>
      }
      ListEmptyComponent={
        <SectionCard>
          <OptionRow
            icon="sync"
            label="No sync tasks"
            description="Add a task to keep a folder on this phone in step with one on your server."
          />
        </SectionCard>
      }
    />
  );
}

/** Subscribes to one task, so that its progress renders no other row. */
function SyncTaskItem({ taskId }: { taskId: string }): ReactElement | null {
  const task = useSyncTask(taskId);
  return task ? <SyncTaskRow task={task} /> : null;
}
