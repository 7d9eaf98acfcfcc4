import type { Database } from '../database/connection';
import { IS_ACTIVE_JOB } from '../jobs/repository';
import type { TranscriptionJobRow } from '../jobs/tables';

/** Returns the active job for the same revision instead, if there is one. */
export function insertTranscriptionJob(
  database: Database,
  job: Pick<TranscriptionJobRow, 'id' | 'entry_id' | 'revision' | 'duration_seconds'>,
): Promise<TranscriptionJobRow> {
  return database
    .insertInto('transcription_jobs')
    .values(job)
    .onConflict((conflict) =>
      // The no-op update makes `returning` yield the existing row.
      conflict.column('revision').where(IS_ACTIVE_JOB).doUpdateSet({ entry_id: job.entry_id }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findTranscriptionJob(
  database: Database,
  jobId: string,
): Promise<(TranscriptionJobRow & { storage_key: string }) | undefined> {
  return database
    .selectFrom('transcription_jobs')
    .innerJoin('versions', 'versions.revision', 'transcription_jobs.revision')
    .selectAll('transcription_jobs')
    .select('storage_key')
    .where('id', '=', jobId)
    .executeTakeFirst();
}

export function findNewestTranscriptionJob(
  database: Database,
  revision: string,
): Promise<TranscriptionJobRow | undefined> {
  return database
    .selectFrom('transcription_jobs')
    .selectAll()
    .where('revision', '=', revision)
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function updateTranscriptionJob(
  database: Database,
  jobId: string,
  columns: Partial<Pick<TranscriptionJobRow, 'duration_seconds' | 'processed_seconds' | 'text'>>,
): Promise<void> {
  await database.updateTable('transcription_jobs').set(columns).where('id', '=', jobId).execute();
}
