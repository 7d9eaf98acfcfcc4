import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { extractionJob } from './extractionJob';
import { hasExtractableText } from './extractText';

const FILES_PER_JOB = 50;

/** A rename can change a file's type, and a restored file can have missed its extraction. */
export async function enqueueTextExtraction(
  transaction: Transaction,
  { type, entries }: TreeChange,
): Promise<void> {
  if (type === 'moved' || type === 'trashed') return;
  const fileIds = entries.filter(({ mime }) => hasExtractableText(mime)).map(({ id }) => id);
  const payloads = [];
  while (fileIds.length > 0) payloads.push({ fileIds: fileIds.splice(0, FILES_PER_JOB) });
  await enqueueJobs(transaction, extractionJob, payloads);
}
