import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncIssues } from '@/database/syncTaskRepository';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { logError } from '@/utils/errors';
import { useSession } from '../useSession';

/** True when `task` has stopped on an error or a question, and not at the user's request. */
function isStopped({ deletionRequest, error, isPaused }: SyncTask): boolean {
  return deletionRequest !== null || (error !== null && !isPaused);
}

function useFilteredTaskIds(predicate: (task: SyncTask) => boolean): string[] {
  return useStore(
    useSession().folderSync.store,
    useShallow((tasks) =>
      Object.values(tasks)
        .filter(predicate)
        .map((task) => task.id),
    ),
  );
}

export function useSyncTaskIds(): { stoppedIds: string[]; otherIds: string[] } {
  const stoppedIds = useFilteredTaskIds(isStopped);
  const otherIds = useFilteredTaskIds((task) => !isStopped(task));
  return { stoppedIds, otherIds };
}

/** Returns undefined once the task is deleted. */
export function useSyncTask(taskId: string): SyncTask | undefined {
  return useStore(useSession().folderSync.store, (tasks) => tasks[taskId]);
}

/** Loads the issues again after each run. */
export function useSyncIssues({ id, lastRunAt }: SyncTask): SyncIssues {
  const { folderSync } = useSession();
  const [issues, setIssues] = useState<SyncIssues>({ conflictPaths: [], skippedFiles: [] });
  useEffect(() => {
    folderSync.getIssues(id).then(setIssues, logError);
  }, [folderSync, id, lastRunAt]);
  return issues;
}
