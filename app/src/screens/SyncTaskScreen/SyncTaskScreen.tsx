import type { ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useSyncTask } from '@/hooks/sync/useSyncTasks';
import { useCloseOnRemoval } from '@/hooks/useCloseOnRemoval';
import type { ScreenProps } from '@/navigation/routes';
import { SyncIssueList } from './SyncIssueList';
import { SyncTaskCards } from './SyncTaskCards';

export function SyncTaskScreen({ route }: ScreenProps<'SyncTask'>): ReactElement {
  const task = useSyncTask(route.params.taskId);
  useCloseOnRemoval(task !== undefined);

  return (
    <Screen>
      <StackHeader title={task?.localName} />
      {task && <SyncIssueList task={task} header={<SyncTaskCards task={task} />} />}
    </Screen>
  );
}
