import { hasThumbnail, isDocument } from '@hayloft/contract/fileTypes';
import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { createFileJobPayloads } from '../jobs/fileJobPayloads';
import { renderDocumentsJob, renderMediaJob } from './jobs';

/** Runs at most one statement. A change that includes a document gets the documents' priority. */
export async function enqueuePreviewJobs(
  transaction: Transaction,
  { type, entries }: TreeChange,
): Promise<void> {
  if (type !== 'created' && type !== 'content_replaced') return;
  const files = entries.filter((entry) => hasThumbnail(entry.mime));
  const job = files.some((file) => isDocument(file.mime)) ? renderDocumentsJob : renderMediaJob;
  await enqueueJobs(transaction, job, createFileJobPayloads(files));
}
