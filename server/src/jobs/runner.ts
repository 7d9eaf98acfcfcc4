import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { JOB_DEFINITIONS } from './definitions';
import { getQueueName, MAX_JOB_ATTEMPTS } from './enqueueJobs';
import { JOB_QUEUES } from './types';

export async function startJobRunner(context: ServerContext): Promise<Runner> {
  await unlockInterruptedJobs(context.database);
  const tasks = JOB_DEFINITIONS.map((job) => [
    job.name,
    (payload: unknown) => job.run(context, payload),
  ]);
  const cronItems = JOB_DEFINITIONS.flatMap((job) => {
    const options = { queueName: getQueueName(job), maxAttempts: MAX_JOB_ATTEMPTS };
    return job.schedule ? [{ task: job.name, match: job.schedule, options }] : [];
  });
  return run({
    pgPool: context.pool,
    concurrency: JOB_QUEUES.length,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      const isFailure = level === 'error' && !context.shutdown.signal.aborted;
      context.logger[isFailure ? 'error' : 'debug'](message);
    }),
  });
}

/**
 * graphile-worker keeps the jobs of a crashed process locked for 4 hours. A database has one
 * server process, so every lock that exists before its runner starts is stale.
 */
async function unlockInterruptedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_by is not null
  `.execute(database);
}
