import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncIssues } from '@/database/syncTaskRepository';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { logError } from '@/utils/errors';
import { useSession } from '../useSession';

export function useSyncTaskIds(): string[] {
  return useStore(useSession().folderSync.store, useShallow(Object.keys));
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
