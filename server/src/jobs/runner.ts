import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { JOB_DEFINITIONS } from './definitions';
import { MAX_JOB_ATTEMPTS } from './enqueueJobs';
import type { JobDefinition } from './types';

const RESTART_DELAY_MS = 2000;

/** Starts one worker per queue. Abort `context.shutdown` before `stop`, which waits for them. */
export async function startJobRunner(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const supervisors = context.jobQueues.map((queue) => {
    const jobs = JOB_DEFINITIONS.filter((job) => (job.queue ?? 'maintenance') === queue);
    return superviseWorker(context, jobs);
  });
  return {
    async stop() {
      await Promise.all(supervisors);
    },
  };
}

/** graphile-worker stops by itself after some database errors, so it is started again. */
async function superviseWorker(context: ServerContext, jobs: JobDefinition[]): Promise<void> {
  const { signal } = context.shutdown;
  const shutdown = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      await unlockInterruptedJobs(context.database, jobs);
      const worker = await startWorker(context, jobs);
      await Promise.race([worker.promise, shutdown]);
      if (signal.aborted) await worker.stop();
    } catch (error) {
      context.logger.warn({ err: error }, 'Job worker failed');
    }
    await Promise.race([delay(RESTART_DELAY_MS, undefined, { ref: false }), shutdown]);
  }
}

function startWorker(context: ServerContext, jobs: JobDefinition[]): Promise<Runner> {
  const tasks = jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: MAX_JOB_ATTEMPTS } }] : [],
  );
  return run({
    pgPool: context.pool,
    concurrency: 1,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a database error while a job is released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      const isFailure = level === 'error' && !context.shutdown.signal.aborted;
      context.logger[isFailure ? 'error' : 'debug'](message);
    }),
  });
}

/**
 * graphile-worker keeps the jobs of a crashed worker locked for 4 hours. A database has one server
 * process, so every lock on `jobs` that exists before their worker starts is stale.
 */
async function unlockInterruptedJobs(database: Database, jobs: JobDefinition[]): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_by is not null and task_identifier = any(${jobs.map((job) => job.name)})
  `.execute(database);
}
