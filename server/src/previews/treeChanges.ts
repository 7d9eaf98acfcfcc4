import { hasThumbnail, isDocument } from '@hayloft/contract/fileTypes';
import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import type { EntryRow } from '../entries/tables';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { renderDocumentsJob, renderMediaJob, type PreviewJobPayload } from './jobs';

/** Keeps the insert small when one commit adds a thousand files. */
const FILES_PER_JOB = 50;

/** Runs at most one statement. A change that includes a document gets the documents' priority. */
export async function enqueuePreviewJobs(
  transaction: Transaction,
  { type, entries }: TreeChange,
): Promise<void> {
  if (type !== 'created' && type !== 'content_replaced') return;
  const files = entries.filter((entry) => hasThumbnail(entry.mime));
  const job = files.some((file) => isDocument(file.mime)) ? renderDocumentsJob : renderMediaJob;
  await enqueueJobs(transaction, job, createPayloads(files));
}

function createPayloads(files: EntryRow[]): PreviewJobPayload[] {
  const payloads = [];
  for (let start = 0; start < files.length; start += FILES_PER_JOB)
    payloads.push({ fileIds: files.slice(start, start + FILES_PER_JOB).map((file) => file.id) });
  return payloads;
}
