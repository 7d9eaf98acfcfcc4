import { SyncBaselineRepository } from '@/database/SyncBaselineRepository';
import {
  getSyncIssues,
  resetSyncState,
  type StoredSyncTask,
  type SyncIssues,
} from '@/database/syncTaskRepository';
import type { PickedDirectory } from '@/platform/directories';
import { logError, UserFacingError } from '@/utils/errors';
import { isInSubtree } from '@/utils/paths';
import type { SessionCore } from '../createSessionCore';
import { DirectoryWriter } from './execution/DirectoryWriter';
import { getDownloadDirectory } from './RunContext';
import { SyncScheduler } from './SyncScheduler';
import { SyncTaskRegistry } from './SyncTaskRegistry';
import { SyncTriggers } from './SyncTriggers';

interface NewSyncTask extends Pick<
  StoredSyncTask,
  'remoteFolderId' | 'remotePath' | 'direction' | 'wifiOnly'
> {
  directory: PickedDirectory;
}

/** The commands for sync tasks. Only the `run…` methods wait for a run to end. */
export class FolderSync {
  readonly store: SyncTaskRegistry['store'];
  readonly triggers: SyncTriggers;
  private readonly registry: SyncTaskRegistry;
  private readonly scheduler: SyncScheduler;

  constructor(private readonly session: SessionCore) {
    this.registry = new SyncTaskRegistry(session.database);
    this.scheduler = new SyncScheduler(session, this.registry);
    this.triggers = new SyncTriggers(session, this.registry, this.scheduler);
    this.store = this.registry.store;
  }

  async start(): Promise<void> {
    await this.registry.restoreTasks();
    this.triggers.start();
  }

  /** Returns the number of changes that were found and are not applied yet, over all tasks. */
  getPendingCount(): number {
    return this.registry.listTasks().reduce((count, task) => count + task.pendingCount, 0);
  }

  getIssues(taskId: string): Promise<SyncIssues> {
    return getSyncIssues(this.session.database, taskId);
  }

  /** Throws when `directory` is, contains or lies inside the directory of another task. */
  async requireSeparateDirectory({ location }: PickedDirectory, ownTaskId?: string): Promise<void> {
    for (const task of this.registry.listTasks()) {
      const directory = task.id === ownTaskId ? null : await this.findDirectory(task);
      if (!directory) continue;
      if (isInSubtree(location, directory.location) || isInSubtree(directory.location, location)) {
        throw new UserFacingError(
          `This folder overlaps with “${task.localName}”, which is already synced. Choose another one.`,
        );
      }
    }
  }

  /** Returns the id of the new task. */
  async addTask({ directory, ...settings }: NewSyncTask): Promise<string> {
    await this.requireSeparateDirectory(directory);
    const id = this.session.platform.createUuid();
    await this.registry.addTask({
      ...settings,
      id,
      localScope: directory.bookmark,
      localName: directory.name,
      isPaused: false,
      deletionRequest: null,
      error: null,
      lastRunAt: null,
      pendingCount: 0,
      conflictCount: 0,
      skippedCount: 0,
      checkpoint: 0,
      syncedTreeVersion: null,
    });
    void this.runTask(id);
    return id;
  }

  /** False while the task is paused, the server is unreachable, or the task waits for Wi-Fi. */
  canRunTask(taskId: string): boolean {
    return this.scheduler.canRun(taskId);
  }

  runTask(taskId: string): Promise<void> {
    return this.scheduler.requestRun(taskId);
  }

  async pauseTask(taskId: string): Promise<void> {
    await Promise.all([
      this.registry.saveTask(taskId, { isPaused: true }),
      this.scheduler.cancelRun(taskId),
    ]);
  }

  /** A task that was paused for a mass deletion asks again if the files are still missing. */
  async resumeTask(taskId: string): Promise<void> {
    await this.registry.saveTask(taskId, { isPaused: false, deletionRequest: null });
    void this.runTask(taskId);
  }

  async setWifiOnly(taskId: string, wifiOnly: boolean): Promise<void> {
    await this.registry.saveTask(taskId, { wifiOnly });
    if (this.scheduler.canRun(taskId)) void this.runTask(taskId);
    else await this.scheduler.cancelRun(taskId);
  }

  async answerDeletionRequest(taskId: string, answer: 'delete' | 'restore'): Promise<void> {
    const baseline = new SyncBaselineRepository(this.session.database, taskId);
    if (answer === 'delete') await baseline.approveRequestedDeletions();
    else await baseline.rejectRequestedDeletions();
    await this.resumeTask(taskId);
  }

  /** Starts without a baseline, so that nothing is deleted if `directory` is a different one. */
  async replaceDirectory(taskId: string, directory: PickedDirectory): Promise<void> {
    await this.requireSeparateDirectory(directory, taskId);
    await this.pauseTask(taskId);
    await resetSyncState(this.session.database, taskId);
    await this.registry.saveTask(taskId, {
      localScope: directory.bookmark,
      localName: directory.name,
      error: null,
      syncedTreeVersion: null,
    });
    await this.resumeTask(taskId);
  }

  /** Leaves the files on both sides. */
  async deleteTask(taskId: string): Promise<void> {
    const { platform, database } = this.session;
    await this.pauseTask(taskId);
    const task = this.registry.findTask(taskId);
    const directory = task && (await this.findDirectory(task));
    if (directory) {
      const baseline = new SyncBaselineRepository(database, taskId);
      await new DirectoryWriter(platform, directory, baseline)
        .recoverAndListEntries()
        .catch(logError);
      await platform.directoryAccess.releaseDirectory(directory.bookmark).catch(logError);
    }
    await platform.fileSystem.deleteDirectory(getDownloadDirectory(this.session, taskId));
    await this.registry.deleteTask(taskId);
  }

  /** Returns null when the directory is gone or inaccessible. */
  private findDirectory({ localScope }: StoredSyncTask): Promise<PickedDirectory | null> {
    return this.session.platform.directoryAccess.openDirectory(localScope).catch(() => null);
  }
}
