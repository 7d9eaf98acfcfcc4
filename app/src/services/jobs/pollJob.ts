import { isJobActive, JOB_POLL_INTERVAL_MS, type JobStatus } from '@hayloft/contract/jobs';
import { createCancelledError, isRefusal } from '@/api/ApiError';
import type { Clock } from '@/platform/clock';

interface PollOptions<Job> {
  clock: Clock;
  signal: AbortSignal;
  fetchJob(): Promise<Job>;
  /** Receives each reply in which the job is still queued or running. */
  onProgress(job: Job): void;
}

/** Polls at once and then every 2 s, through outages, and returns the done or failed job. */
export async function pollJob<Job extends { status: JobStatus }>({
  clock,
  signal,
  fetchJob,
  onProgress,
}: PollOptions<Job>): Promise<Job> {
  while (!signal.aborted) {
    try {
      const job = await fetchJob();
      if (!isJobActive(job)) return job;
      onProgress(job);
    } catch (error) {
      if (isRefusal(error)) throw error;
    }
    await waitForPollInterval(clock, signal);
  }
  throw createCancelledError();
}

/** Resolves early when `signal` aborts. */
export function waitForPollInterval(clock: Clock, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      cancelTimer();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    const cancelTimer = clock.startTimer(JOB_POLL_INTERVAL_MS, finishWaiting);
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted) finishWaiting();
  });
}
