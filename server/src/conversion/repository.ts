import type { Database } from '../database/connection';
import { IS_ACTIVE_JOB } from '../jobs/repository';
import type { ConversionJobRow } from '../jobs/tables';

/** Returns the user's active job for the same revision instead, if there is one. */
export function insertConversionJob(
  database: Database,
  job: Pick<ConversionJobRow, 'id' | 'user_id' | 'entry_id' | 'revision' | 'target_type'>,
): Promise<ConversionJobRow> {
  return database
    .insertInto('conversion_jobs')
    .values(job)
    .onConflict((conflict) =>
      conflict
        .columns(['revision', 'user_id'])
        .where(IS_ACTIVE_JOB)
        // The no-op update makes `returning` yield the existing row.
        .doUpdateSet({ entry_id: job.entry_id }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findConversionJob(
  database: Database,
  jobId: string,
): Promise<ConversionJobRow | undefined> {
  return database
    .selectFrom('conversion_jobs')
    .selectAll()
    .where('id', '=', jobId)
    .executeTakeFirst();
}

export async function saveConversionWarning(
  database: Database,
  jobId: string,
  warning: string,
): Promise<void> {
  await database.updateTable('conversion_jobs').set({ warning }).where('id', '=', jobId).execute();
}
