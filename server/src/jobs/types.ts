import type { ServerContext } from '../context';

/**
 * Each queue runs one job at a time and has a worker of its own, so a job never waits for a job
 * of another queue.
 */
export const JOB_QUEUES = ['conversion', 'transcription', 'background', 'maintenance'] as const;

export type JobQueue = (typeof JOB_QUEUES)[number];

export interface JobDefinition<Payload = unknown> {
  /** The graphile-worker task identifier. Queued jobs store it, so it never changes. */
  name: string;
  /** Defaults to `maintenance`. */
  queue?: JobQueue;
  /** Within a queue, lower values run first. Defaults to 0. */
  priority?: number;
  /** A cron pattern in UTC, for a job that runs periodically. */
  schedule?: string;
  /** Must be idempotent: it runs again after it throws, and after a crash of the server. */
  run(context: ServerContext, payload: Payload): Promise<void>;
}
