import { createStore } from 'zustand/vanilla';
import { ApiError, createCancelledError, isConnectionError } from '@/api/ApiError';
import { raceWithAbort } from '@/api/raceWithAbort';
import type { CancelTimer, Clock } from '@/platform/clock';
import { getBackoffDelayMs } from '@/utils/async';
import type { ConnectionMonitor } from '../ConnectionMonitor';
import type { Lifetime } from '../Lifetime';
import type { TransferAttempt } from './transport';

/** In descending order of priority. */
const ORIGINS = ['user', 'focusedBackup', 'offline', 'sync', 'backup'] as const;
export type TransferOrigin = (typeof ORIGINS)[number];

/** A job starts only while fewer jobs than this run, so urgent origins always find a free slot. */
const MAX_RUNNING_JOBS: Record<TransferOrigin, number> = {
  user: 6,
  focusedBackup: 5,
  offline: 4,
  sync: 4,
  backup: 4,
};
const MAX_FAILURES = 5;

export interface TransferSummary {
  id: string;
  name: string;
  direction: 'upload' | 'download';
  origin: TransferOrigin;
  sizeBytes: number;
}

export interface TransferProgress extends TransferSummary {
  transferredBytes: number;
}

interface JobRequest<Result> {
  summary: TransferSummary;
  signal?: AbortSignal;
  canStart(): boolean;
  runAttempt(attempt: TransferAttempt): Promise<Result>;
}

interface WaitingJob {
  origin: TransferOrigin;
  canStart(): boolean;
  startJob(): void;
}

/** Decides when each transfer runs, and repeats it after a temporary failure. */
export class TransferScheduler {
  /** The running transfers, by id. */
  readonly progressStore = createStore<Record<string, TransferProgress>>(() => ({}));
  private readonly waitingJobs = new Map(ORIGINS.map((origin) => [origin, new Set<WaitingJob>()]));
  private readonly runningOrigins: TransferOrigin[] = [];
  private readonly controllers = new Set<AbortController>();

  constructor(
    private readonly clock: Clock,
    private readonly connection: ConnectionMonitor,
    private readonly lifetime: Lifetime,
  ) {
    lifetime.addCleanup(connection.onReconnect(() => this.startWaitingJobs()));
    lifetime.signal.addEventListener('abort', () => {
      for (const controller of this.controllers) controller.abort();
    });
  }

  /** Waits while the server is unreachable. Rejects with `cancelled` when `request.signal` aborts. */
  async runJob<Result>(request: JobRequest<Result>): Promise<Result> {
    if (request.signal?.aborted || this.lifetime.signal.aborted) throw createCancelledError();
    const controller = new AbortController();
    const abortJob = (): void => controller.abort();
    request.signal?.addEventListener('abort', abortJob);
    this.controllers.add(controller);
    try {
      return await this.runAttempts(request, controller.signal);
    } finally {
      this.controllers.delete(controller);
      request.signal?.removeEventListener('abort', abortJob);
    }
  }

  hasFreeSlot(origin: TransferOrigin): boolean {
    return this.connection.isOnline && this.runningOrigins.length < MAX_RUNNING_JOBS[origin];
  }

  startWaitingJobs(): void {
    for (let job = this.findNextJob(); job; job = this.findNextJob()) {
      this.waitingJobs.get(job.origin)?.delete(job);
      this.runningOrigins.push(job.origin);
      job.startJob();
    }
  }

  private async runAttempts<Result>(
    request: JobRequest<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const { summary } = request;
    const onProgress = (transferredBytes: number): void =>
      this.progressStore.setState({ [summary.id]: { ...summary, transferredBytes } });
    let failureCount = 0;
    let confirmedOffset = 0;
    const onOffsetConfirmed = (offset: number): void => {
      if (offset <= confirmedOffset) return;
      confirmedOffset = offset;
      failureCount = 0;
    };

    for (let isRetry = false; ; isRetry = true) {
      await this.acquireSlot(
        request,
        signal,
        failureCount === 0 ? 0 : getBackoffDelayMs(failureCount),
      );
      try {
        onProgress(0);
        return await request.runAttempt({
          signal,
          failureCount,
          isRetry,
          // Every other origin can be limited to Wi-Fi, which a suspended app cannot enforce.
          continuesWhenSuspended: summary.origin === 'user',
          onProgress,
          onOffsetConfirmed,
        });
      } catch (error) {
        if (!isTemporaryFailure(error)) throw error;
        // An outage does not count against a file.
        if (await raceWithAbort(this.connection.checkConnection(), signal)) failureCount += 1;
        if (failureCount >= MAX_FAILURES) throw error;
      } finally {
        this.releaseSlot(summary);
      }
    }
  }

  private acquireSlot(
    { summary, canStart }: JobRequest<unknown>,
    signal: AbortSignal,
    delayMs: number,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      let cancelDelay: CancelTimer | undefined;
      const job: WaitingJob = {
        origin: summary.origin,
        canStart,
        startJob() {
          signal.removeEventListener('abort', cancelJob);
          resolve();
        },
      };
      const cancelJob = (): void => {
        cancelDelay?.();
        this.waitingJobs.get(job.origin)?.delete(job);
        reject(createCancelledError());
      };
      const addJob = (): void => {
        this.waitingJobs.get(job.origin)?.add(job);
        if (this.hasFreeSlot(job.origin) && canStart()) this.startWaitingJobs();
      };

      signal.addEventListener('abort', cancelJob);
      if (signal.aborted) cancelJob();
      else if (delayMs > 0) cancelDelay = this.clock.startTimer(delayMs, addJob);
      else addJob();
    });
  }

  private releaseSlot({ id, origin }: TransferSummary): void {
    const { [id]: _finished, ...otherTransfers } = this.progressStore.getState();
    this.progressStore.setState(otherTransfers, true);
    this.runningOrigins.splice(this.runningOrigins.indexOf(origin), 1);
    this.startWaitingJobs();
  }

  private findNextJob(): WaitingJob | undefined {
    // An origin with no running job goes before the others, so that none of them starves.
    const idleOrigins = ORIGINS.filter((origin) => !this.runningOrigins.includes(origin));
    for (const origin of new Set<TransferOrigin>(['user', ...idleOrigins, ...ORIGINS])) {
      if (!this.hasFreeSlot(origin)) continue;
      for (const job of this.waitingJobs.get(origin) ?? []) {
        if (job.canStart()) return job;
      }
    }
    return undefined;
  }
}

function isTemporaryFailure(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === 'storage_full') return false;
  return error.status >= 500 || error.code === 'offset_conflict' || isConnectionError(error);
}
