import type { SyncError } from '@/database/syncTaskRepository';
import type { CancelTimer } from '@/platform/clock';
import { getBackoffDelayMs } from '@/utils/async';
import { getUserMessage, logError, UserFacingError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import { DirectoryUnavailableError, runSyncTask } from './runSyncTask';
import { STABILITY_WINDOW_MS } from './scanning/scanLocalDirectory';
import { SlotLease } from './SlotLease';
import { SlotPool } from './SlotPool';
import type { SyncTaskRegistry } from './SyncTaskRegistry';

export const MAX_RUNNING_TASKS = 3;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Runs at most MAX_RUNNING_TASKS tasks at once, and repeats a run that left work. */
export class SyncScheduler {
  private readonly pool = new SlotPool(MAX_RUNNING_TASKS);
  /** The `knownTreeVersion` of each requested run that has not started, by task id. */
  private readonly requests = new Map<string, string | null>();
  private readonly runLoops = new Map<string, Promise<void>>();
  private readonly controllers = new Map<string, AbortController>();
  private readonly retries = new Map<string, { attemptCount: number; cancelTimer: CancelTimer }>();

  constructor(
    private readonly session: SessionCore,
    private readonly registry: SyncTaskRegistry,
  ) {
    const { lifetime, connection } = session;
    lifetime.signal.addEventListener('abort', () => void this.cancelAllRuns());
    lifetime.addCleanup(() => this.cancelAllRuns());
    lifetime.addCleanup(
      connection.store.subscribe(() => {
        for (const taskId of this.runLoops.keys()) {
          if (!this.canRun(taskId)) void this.cancelRun(taskId);
        }
      }),
    );
  }

  canRun(taskId: string): boolean {
    const task = this.registry.findTask(taskId);
    const { isOnline, networkType } = this.session.connection.store.getState();
    if (!task || task.isPaused || this.session.lifetime.signal.aborted) return false;
    return isOnline && (networkType === 'wifi' || !task.wifiOnly);
  }

  /** Resolves when the task has stopped, and never rejects. A request during a run adds one more. */
  async requestRun(taskId: string, knownTreeVersion: string | null = null): Promise<void> {
    if (!this.canRun(taskId)) return;
    this.requests.set(taskId, knownTreeVersion);
    if (!this.runLoops.has(taskId)) this.runLoops.set(taskId, this.runWhileRequested(taskId));
    await this.runLoops.get(taskId);
  }

  /** Resolves when the task has stopped. */
  async cancelRun(taskId: string): Promise<void> {
    this.requests.delete(taskId);
    this.retries.get(taskId)?.cancelTimer();
    this.controllers.get(taskId)?.abort();
    await this.runLoops.get(taskId);
  }

  async cancelAllRuns(): Promise<void> {
    await Promise.all(this.registry.listTasks().map((task) => this.cancelRun(task.id)));
  }

  private async runWhileRequested(taskId: string): Promise<void> {
    while (this.requests.has(taskId)) {
      const controller = new AbortController();
      this.controllers.set(taskId, controller);
      this.retries.get(taskId)?.cancelTimer();
      await this.runInSlot(taskId, controller.signal).catch(logError);
      if (!controller.signal.aborted) this.scheduleRetry(taskId);
    }
    this.controllers.delete(taskId);
    this.runLoops.delete(taskId);
  }

  private async runInSlot(taskId: string, signal: AbortSignal): Promise<void> {
    const { session, registry } = this;
    const lease = new SlotLease({
      pool: this.pool,
      clock: session.platform.clock,
      signal,
      onActivityChange: (activity) => registry.updateTask(taskId, { activity }),
    });
    try {
      await lease.acquireSlot();
      const task = registry.findTask(taskId);
      if (signal.aborted) return;
      const knownTreeVersion = this.requests.get(taskId) ?? null;
      this.requests.delete(taskId);
      if (task) await runSyncTask({ session, registry, task, lease, knownTreeVersion });
    } catch (error) {
      if (session.lifetime.signal.aborted) return;
      // A cancelled run is not a failure, and saves only its `pendingCount`.
      await registry.saveTask(taskId, signal.aborted ? {} : { error: describeError(error) });
      if (!signal.aborted && !(error instanceof UserFacingError)) logError(error);
    } finally {
      registry.updateTask(taskId, { activity: 'none' });
      lease.releaseSlot();
    }
  }

  private scheduleRetry(taskId: string): void {
    const task = this.registry.findTask(taskId);
    if (!task || task.isPaused || (task.syncedTreeVersion && !task.error)) {
      this.retries.delete(taskId);
      return;
    }
    const attemptCount = (this.retries.get(taskId)?.attemptCount ?? 0) + 1;
    const delayMs = STABILITY_WINDOW_MS + getBackoffDelayMs(attemptCount, MAX_RETRY_DELAY_MS);
    const cancelTimer = this.session.platform.clock.startTimer(
      delayMs,
      () => void this.requestRun(taskId),
    );
    this.retries.set(taskId, { attemptCount, cancelTimer });
  }
}

function describeError(error: unknown): SyncError {
  return {
    message: getUserMessage(error),
    isDirectoryUnavailable: error instanceof DirectoryUnavailableError,
  };
}
