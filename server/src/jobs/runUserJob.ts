import type { ServerContext } from '../context';
import { createErrorResponse } from '../http/errorResponse';
import { MAX_JOB_ATTEMPTS } from './enqueueJobs';
import { markJobEnded, markJobRunning } from './repository';
import type { JobTables } from './tables';

export interface UserJobPayload {
  jobId: string;
}

const INTERRUPTED_MESSAGE = 'The server stopped several times while it worked on this file';

/**
 * Records the status of `runAttempt` in `table`. A failure is final until the user retries;
 * only an interrupted attempt runs again.
 */
export async function runUserJob(
  { database, logger, shutdown }: ServerContext,
  table: keyof JobTables,
  jobId: string,
  runAttempt: () => Promise<void>,
): Promise<void> {
  const attemptNumber = await markJobRunning(database, table, jobId);
  if (attemptNumber === undefined) return;
  // If the last attempt were interrupted too, the job would stay `running` forever.
  if (attemptNumber >= MAX_JOB_ATTEMPTS)
    return markJobEnded(database, table, jobId, INTERRUPTED_MESSAGE);

  let errorMessage = null;
  try {
    await runAttempt();
  } catch (error) {
    shutdown.signal.throwIfAborted();
    errorMessage = createErrorResponse(error, logger.child({ jobId })).body.message;
  }
  await markJobEnded(database, table, jobId, errorMessage);
}
