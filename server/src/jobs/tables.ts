import type { SuiteType } from '@hayloft/contract/fileTypes';
import type { JobStatus } from '@hayloft/contract/jobs';
import type { Generated, Selectable } from 'kysely';

interface UserJobColumns {
  id: Generated<string>;
  entry_id: string;
  /** The input. A trigger deletes the job when this version is purged. */
  revision: string;
  status: Generated<JobStatus>;
  error: string | null;
  attempt_count: Generated<number>;
  created_at: Generated<Date>;
}

/** The jobs whose status users poll. graphile-worker keeps the queues in a schema of its own. */
export interface JobTables {
  conversion_jobs: UserJobColumns & {
    user_id: string;
    target_type: SuiteType;
    warning: string | null;
    /** Both result ids are fixed in advance, so that every attempt commits the same file. */
    result_entry_id: Generated<string>;
    result_revision: Generated<string>;
  };
  transcription_jobs: UserJobColumns & {
    duration_seconds: number;
    processed_seconds: Generated<number>;
    text: string | null;
  };
}

export type ConversionJobRow = Selectable<JobTables['conversion_jobs']>;
export type TranscriptionJobRow = Selectable<JobTables['transcription_jobs']>;
