import type { SqlDatabase } from '@/platform/storage';

export type SyncDirection = 'upload' | 'download' | 'two_way';

/** The numbers of files that a run would delete on each side, out of `totalCount` synced files. */
export interface DeletionRequest {
  localCount: number;
  remoteCount: number;
  totalCount: number;
}

/** The reason why a whole run failed. */
export interface SyncError {
  message: string;
  isDirectoryUnavailable: boolean;
}

export interface StoredSyncTask {
  id: string;
  /** The bookmark of the picked directory. */
  localScope: string;
  localName: string;
  remoteFolderId: string;
  /** The names of the remote folder's ancestors, followed by its own. */
  remotePath: string[];
  direction: SyncDirection;
  wifiOnly: boolean;
  isPaused: boolean;
  /** Set while the task waits for the user's answer. */
  deletionRequest: DeletionRequest | null;
  error: SyncError | null;
  lastRunAt: number | null;
  pendingCount: number;
  conflictCount: number;
  skippedCount: number;
  /** The remote folder's `treeVersion` when a run left nothing to do. Null while work is left. */
  syncedTreeVersion: string | null;
  /** The last result of `advanceCheckpoint`, which is newer than everything in the baseline. */
  checkpoint: number;
}

export interface SyncIssues {
  conflictPaths: string[];
  skippedFiles: { path: string; reason: string }[];
}

export async function listSyncTasks(database: SqlDatabase): Promise<StoredSyncTask[]> {
  const rows = await database.queryRows<{ task: string }>(
    'select task from sync_tasks order by sequence',
  );
  return rows.map((row) => JSON.parse(row.task) as StoredSyncTask);
}

export function insertSyncTask(database: SqlDatabase, task: StoredSyncTask): Promise<void> {
  return database.runStatement('insert into sync_tasks (id, task) values (?, ?)', [
    task.id,
    JSON.stringify(task),
  ]);
}

export function updateSyncTask(database: SqlDatabase, task: StoredSyncTask): Promise<void> {
  return database.runStatement('update sync_tasks set task = ? where id = ?', [
    JSON.stringify(task),
    task.id,
  ]);
}

/** Also deletes the task's rows in every other sync table. */
export function deleteSyncTask(database: SqlDatabase, taskId: string): Promise<void> {
  return database.runStatement('delete from sync_tasks where id = ?', [taskId]);
}

export async function getSyncIssues(database: SqlDatabase, taskId: string): Promise<SyncIssues> {
  const [row] = await database.queryRows<{ issues: string }>(
    'select issues from sync_issues where task_id = ?',
    [taskId],
  );
  return row ? (JSON.parse(row.issues) as SyncIssues) : { conflictPaths: [], skippedFiles: [] };
}

export function saveSyncIssues(
  database: SqlDatabase,
  taskId: string,
  issues: SyncIssues,
): Promise<void> {
  return database.runStatement('insert or replace into sync_issues values (?, ?)', [
    taskId,
    JSON.stringify(issues),
  ]);
}

/** Deletes what the task knows about its local directory. */
export function resetSyncState(database: SqlDatabase, taskId: string): Promise<void> {
  return database.runTransaction([
    { sql: 'delete from sync_baseline where task_id = ?', params: [taskId] },
    { sql: 'delete from sync_local_entries where task_id = ?', params: [taskId] },
  ]);
}
