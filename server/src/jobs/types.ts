import type { ServerContext } from '../context';

export interface JobDefinition {
  /** The graphile-worker task identifier. Queued jobs store it, so it never changes. */
  name: string;
  /** A cron pattern in UTC, for a job that runs periodically. */
  schedule?: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
}
