import { randomUUID } from 'node:crypto';
import type { ConversionJob } from '@hayloft/contract/jobs';
import type { Database, Transaction } from '../database/connection';
import { enqueueJobs } from '../jobs/enqueueJobs';
import type { ConversionJobRow } from '../jobs/tables';
import { conversionJob } from './conversionJob';
import { getConversionSource } from './conversionSource';
import { findConversionJob, insertConversionJob } from './repository';

/** While the user's job for this content is active, a repeated request returns that job. */
export async function startConversion(
  transaction: Transaction,
  userId: string,
  fileId: string,
): Promise<ConversionJob> {
  const { revision, targetType } = await getConversionSource(transaction, userId, fileId);
  const jobId = randomUUID();
  const job = await insertConversionJob(transaction, {
    id: jobId,
    user_id: userId,
    entry_id: fileId,
    revision,
    target_type: targetType,
  });
  if (job.id === jobId) await enqueueJobs(transaction, conversionJob, [{ jobId }]);
  return serializeJob(job);
}

/** Only the user who started a conversion can see it. */
export async function findConversion(
  database: Database,
  userId: string,
  jobId: string,
): Promise<ConversionJob | undefined> {
  const job = await findConversionJob(database, jobId);
  return job?.user_id === userId ? serializeJob(job) : undefined;
}

function serializeJob(job: ConversionJobRow): ConversionJob {
  return {
    id: job.id,
    sourceFileId: job.entry_id,
    targetType: job.target_type,
    status: job.status,
    resultFileId: job.status === 'done' ? job.result_entry_id : null,
    error: job.error,
    warning: job.warning,
  };
}
