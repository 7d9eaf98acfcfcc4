import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { JobTables } from './tables';

/** The predicate of the partial unique indexes that allow one active job per input. */
export const IS_ACTIVE_JOB = sql<SqlBool>`status in ('queued', 'running')`;

/** Returns the number of this attempt, or undefined if the job has ended or was deleted. */
export async function markJobRunning(
  database: Database,
  table: keyof JobTables,
  jobId: string,
): Promise<number | undefined> {
  const row = await database
    .updateTable(table)
    .set({ status: 'running', attempt_count: sql`attempt_count + 1` })
    .where('id', '=', jobId)
    .where(IS_ACTIVE_JOB)
    .returning('attempt_count')
    .executeTakeFirst();
  return row?.attempt_count;
}

/** A null `error` marks the job as done. */
export async function markJobEnded(
  database: Database,
  table: keyof JobTables,
  jobId: string,
  error: string | null,
): Promise<void> {
  await database
    .updateTable(table)
    .set({ status: error === null ? 'done' : 'failed', error })
    .where('id', '=', jobId)
    .execute();
}
