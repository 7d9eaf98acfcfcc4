import { createStore } from 'zustand/vanilla';
import {
  deleteSyncTask,
  insertSyncTask,
  listSyncTasks,
  updateSyncTask,
  type StoredSyncTask,
} from '@/database/syncTaskRepository';
import type { SqlDatabase } from '@/platform/storage';

type Activity = 'none' | 'queued' | 'running';

export interface SyncTask extends StoredSyncTask {
  activity: Activity;
  /** A queued task is `idle`. */
  status: 'idle' | 'running' | 'paused' | 'error';
}

/** The tasks in SQLite, and their live state for the screens. */
export class SyncTaskRegistry {
  /** By id, in the order of creation. */
  readonly store = createStore<Record<string, SyncTask>>(() => ({}));

  constructor(private readonly database: SqlDatabase) {}

  async restoreTasks(): Promise<void> {
    const tasks = await listSyncTasks(this.database);
    this.store.setState(
      Object.fromEntries(tasks.map((task) => [task.id, addStatus({ ...task, activity: 'none' })])),
    );
  }

  listTasks(): SyncTask[] {
    return Object.values(this.store.getState());
  }

  findTask(taskId: string): SyncTask | undefined {
    return this.store.getState()[taskId];
  }

  async addTask(task: StoredSyncTask): Promise<void> {
    await insertSyncTask(this.database, task);
    this.store.setState({ [task.id]: addStatus({ ...task, activity: 'none' }) });
  }

  /** Changes the task in memory only. */
  updateTask(taskId: string, changes: Partial<Omit<SyncTask, 'status'>>): void {
    const task = this.findTask(taskId);
    if (task) this.store.setState({ [taskId]: addStatus({ ...task, ...changes }) });
  }

  async saveTask(taskId: string, changes: Partial<StoredSyncTask> = {}): Promise<void> {
    this.updateTask(taskId, changes);
    const task = this.findTask(taskId);
    if (!task) return;
    const { activity, status, ...storedTask } = task;
    await updateSyncTask(this.database, storedTask);
  }

  async deleteTask(taskId: string): Promise<void> {
    await deleteSyncTask(this.database, taskId);
    const { [taskId]: _deletedTask, ...otherTasks } = this.store.getState();
    this.store.setState(otherTasks, true);
  }
}

function addStatus(task: Omit<SyncTask, 'status'>): SyncTask {
  if (task.isPaused) return { ...task, status: 'paused' };
  if (task.activity === 'running') return { ...task, status: 'running' };
  return { ...task, status: task.error ? 'error' : 'idle' };
}
