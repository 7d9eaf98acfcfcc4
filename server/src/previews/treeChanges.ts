import { hasThumbnail } from '@hayloft/contract/fileTypes';
import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { renderPreviewsJob } from './jobs';

/** Keeps the insert small when one commit adds a thousand files. */
const FILES_PER_JOB = 50;

export async function enqueuePreviewJobs(
  transaction: Transaction,
  { type, entries }: TreeChange,
): Promise<void> {
  if (type !== 'created' && type !== 'content_replaced') return;
  const fileIds = entries.filter((entry) => hasThumbnail(entry.mime)).map((entry) => entry.id);
  const payloads = [];
  for (let start = 0; start < fileIds.length; start += FILES_PER_JOB)
    payloads.push({ fileIds: fileIds.slice(start, start + FILES_PER_JOB) });
  await enqueueJobs(transaction, renderPreviewsJob, payloads);
}
