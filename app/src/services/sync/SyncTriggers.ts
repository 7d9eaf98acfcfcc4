import type { FileEntry } from '@hayloft/contract/entries';
import { logUnexpectedError } from '@/api/ApiError';
import { fetchEntries } from '@/api/entries';
import { Timer } from '@/utils/Timer';
import type { SessionCore } from '../createSessionCore';
import { subscribeToRunTriggers } from '../runTriggers';
import type { SyncScheduler } from './SyncScheduler';
import type { SyncTask, SyncTaskRegistry } from './SyncTaskRegistry';

/** A burst of change events leads to one request. */
const CHANGE_EVENT_DELAY_MS = 500;

/** Decides when tasks run. One request checks the tree versions of all of them. */
export class SyncTriggers {
  private readonly checkedVersionsByTaskId = new Map<string, string | null>();
  private readonly changeTimer: Timer;

  constructor(
    private readonly session: SessionCore,
    private readonly registry: SyncTaskRegistry,
    private readonly scheduler: SyncScheduler,
  ) {
    this.changeTimer = new Timer(session.platform.clock);
  }

  start(): void {
    const { lifetime, remoteChanges, backgroundWork } = this.session;
    const startAllTasks = (): void => void this.runAllTasks().catch(logUnexpectedError);
    subscribeToRunTriggers(this.session, startAllTasks);
    lifetime.addCleanup(() => this.changeTimer.cancelCallback());
    lifetime.addCleanup(remoteChanges.subscribe(() => this.handleRemoteChange()));
    backgroundWork.addJob((signal) => this.runInBackground(signal));
    startAllTasks();
  }

  /** Looks for changes on both sides, and resolves when the runs have ended. */
  async runAllTasks(): Promise<void> {
    await this.runTasks(await this.fetchTreeVersions());
  }

  /** Runs only the tasks whose remote folder has changed, and scans no other directory. */
  async runRemotelyChangedTasks(): Promise<void> {
    const versions = await this.fetchTreeVersions();
    await this.runTasks(
      versions.filter(
        ([taskId, version]) =>
          version !== this.checkedVersionsByTaskId.get(taskId) &&
          version !== this.registry.findTask(taskId)?.syncedTreeVersion,
      ),
    );
  }

  private async runTasks(versions: [string, string | null][]): Promise<void> {
    for (const [taskId, version] of versions) this.checkedVersionsByTaskId.set(taskId, version);
    await Promise.all(
      versions.map(([taskId, version]) => this.scheduler.requestRun(taskId, version)),
    );
  }

  /** Covers the tasks that may run now. The version of a folder that is gone is null. */
  private async fetchTreeVersions(): Promise<[taskId: string, treeVersion: string | null][]> {
    const tasks = this.registry.listTasks().filter((task) => this.scheduler.canRun(task.id));
    const folders = await fetchEntries(
      this.session.api,
      tasks.map((task) => task.remoteFolderId),
    );
    const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
    for (const task of tasks) this.updateFolderName(task, foldersById.get(task.remoteFolderId));
    return tasks.map((task) => [
      task.id,
      foldersById.get(task.remoteFolderId)?.treeVersion ?? null,
    ]);
  }

  private updateFolderName({ id, remotePath }: SyncTask, folder: FileEntry | undefined): void {
    if (!folder || folder.name === remotePath.at(-1)) return;
    this.registry.updateTask(id, { remotePath: [...remotePath.slice(0, -1), folder.name] });
  }

  private handleRemoteChange(): void {
    this.changeTimer.throttleCallback(CHANGE_EVENT_DELAY_MS, () => {
      this.runRemotelyChangedTasks().catch(logUnexpectedError);
    });
  }

  private async runInBackground(expirationSignal: AbortSignal): Promise<void> {
    const { platform } = this.session;
    const versions = await this.fetchTreeVersions();
    if (expirationSignal.aborted) return;

    expirationSignal.addEventListener('abort', () => {
      if (platform.lifecycle.getState() !== 'active') void this.scheduler.cancelAllRuns();
    });
    await this.runTasks(versions);
  }
}
