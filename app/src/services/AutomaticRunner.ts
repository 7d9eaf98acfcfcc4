import { logUnexpectedError } from '@/api/ApiError';
import { hasErrorCode } from '@/utils/errors';
import type { BackgroundWork } from './BackgroundWork';
import { subscribeToRunTriggers, type TriggerSources } from './runTriggers';

/** Runs a job at the start of the session, on each run trigger and in the background task. */
export class AutomaticRunner {
  private runLoop: Promise<void> | null = null;
  private controller: AbortController | null = null;
  private isRunRequested = false;

  constructor(
    private readonly session: TriggerSources & { backgroundWork: BackgroundWork },
    /** Never runs twice at once. It is also called while the server is unreachable. */
    private readonly runJob: (signal: AbortSignal) => Promise<void>,
  ) {}

  start(): void {
    const { lifetime, backgroundWork } = this.session;
    lifetime.signal.addEventListener('abort', () => this.cancelRun());
    lifetime.addCleanup(() => Promise.allSettled([this.runLoop]));
    subscribeToRunTriggers(this.session, () => this.requestRun());
    backgroundWork.addJob((signal) => this.runInBackground(signal));
    this.requestRun();
  }

  /** Starts a run. All requests that arrive during a run lead to one more run after it. */
  requestRun(): void {
    // `runRequestedJobs` has logged the error.
    void Promise.allSettled([this.runUntilIdle()]);
  }

  /** As `requestRun`, and settles with the last run. A cancelled run resolves. */
  runUntilIdle(): Promise<void> {
    this.isRunRequested = true;
    this.runLoop ??= Promise.resolve().then(() => this.runRequestedJobs());
    return this.runLoop;
  }

  /** Aborts the signal of the current run, and drops a requested one. */
  cancelRun(): void {
    this.isRunRequested = false;
    this.controller?.abort();
  }

  private async runRequestedJobs(): Promise<void> {
    let lastError: unknown = null;
    while (this.isRunRequested && !this.session.lifetime.signal.aborted) {
      this.isRunRequested = false;
      this.controller = new AbortController();
      lastError = null;
      try {
        await this.runJob(this.controller.signal);
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) lastError = error;
        logUnexpectedError(error);
      }
    }
    this.runLoop = null;
    if (lastError) throw lastError;
  }

  private async runInBackground(expirationSignal: AbortSignal): Promise<void> {
    const handleExpiration = (): void => {
      if (this.session.platform.lifecycle.getState() !== 'active') this.cancelRun();
    };
    expirationSignal.addEventListener('abort', handleExpiration);
    try {
      const run = this.runUntilIdle();
      // The session's start can have begun a run before this job was called.
      if (expirationSignal.aborted) handleExpiration();
      await run;
    } finally {
      expirationSignal.removeEventListener('abort', handleExpiration);
    }
  }
}
