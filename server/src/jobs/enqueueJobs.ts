import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { JobDefinition } from './types';

export const MAX_JOB_ATTEMPTS = 5;

/** Adds one job per payload, in one statement. In a transaction, the jobs commit with it. */
export async function enqueueJobs<Payload extends object>(
  database: Database,
  job: JobDefinition<Payload>,
  payloads: readonly Payload[],
  runAt?: Date,
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    run_at: runAt,
    priority: job.priority,
    max_attempts: MAX_JOB_ATTEMPTS,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))
  `.execute(database);
}
