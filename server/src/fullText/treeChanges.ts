import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { createFileJobPayloads } from '../jobs/fileJobPayloads';
import { extractionJob } from './extractionJob';
import { hasExtractableText } from './extractText';

/** A rename can change a file's type, and a restored file can have missed its extraction. */
export async function enqueueTextExtraction(
  transaction: Transaction,
  { type, entries }: TreeChange,
): Promise<void> {
  if (type === 'moved' || type === 'trashed') return;
  const files = entries.filter(({ mime }) => hasExtractableText(mime));
  await enqueueJobs(transaction, extractionJob, createFileJobPayloads(files));
}
