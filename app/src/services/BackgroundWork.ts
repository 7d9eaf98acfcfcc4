import { logError } from '@/utils/errors';

/** Resolves when no work is left, or soon after `signal` aborts. */
type BackgroundJob = (signal: AbortSignal) => Promise<void>;

/** The jobs to run when the system wakes the app, which can be with no screen mounted. */
export class BackgroundWork {
  private readonly jobs: BackgroundJob[] = [];

  addJob(job: BackgroundJob): void {
    this.jobs.push(job);
  }

  /** Runs all jobs at once. Returns false when one of them failed. */
  async runJobs(signal: AbortSignal): Promise<boolean> {
    const results = await Promise.allSettled(this.jobs.map((job) => job(signal)));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const failure of failures) logError(failure.reason);
    return failures.length === 0;
  }
}
