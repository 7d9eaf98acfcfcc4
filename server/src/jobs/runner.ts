import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { ServerContext } from '../context';
import { JOB_DEFINITIONS } from './definitions';

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const tasks = JOB_DEFINITIONS.map((job) => [
    job.name,
    (payload: unknown) => job.run(context, payload),
  ]);
  const cronItems = JOB_DEFINITIONS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    pgPool: context.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
