import { useEffect, type ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useSyncTask } from '@/hooks/sync/useSyncTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { SyncIssueList } from './SyncIssueList';
import { SyncTaskCards } from './SyncTaskCards';

export function SyncTaskScreen({ route }: ScreenProps<'SyncTask'>): ReactElement {
  const { goBack } = useAppNavigation();
  const task = useSyncTask(route.params.taskId);
  const isDeleted = task === undefined;
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted, goBack]);

  return (
    <Screen>
      <StackHeader title={task?.localName} />
      {task && <SyncIssueList task={task} header={<SyncTaskCards task={task} />} />}
    </Screen>
  );
}
