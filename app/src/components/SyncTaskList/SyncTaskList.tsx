import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncTask, useSyncTaskIds } from '@/hooks/sync/useSyncTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { OptionRow } from '../OptionRow';
import { SectionCard } from '../SectionCard';
import { styles } from './styles';
import { SyncTaskRow } from './SyncTaskRow';

/** The scrolling body of the Backup tab: `header`, followed by the sync tasks. */
export function SyncTaskList({ header }: { header: ReactElement }): ReactElement {
  const taskIds = useSyncTaskIds();
  const { pushScreen } = useAppNavigation();

  return (
    <CardList
      data={taskIds}
      keyExtractor={(taskId) => taskId}
      renderItem={({ item }) => <SyncTaskItem taskId={item} />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.heading}>
            <AppText role="heading" variant="label" color="onSurfaceVariant">
              Sync tasks
            </AppText>
            <Button variant="text" label="Add task" onPress={() => pushScreen('AddSyncTask')} />
          </View>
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
