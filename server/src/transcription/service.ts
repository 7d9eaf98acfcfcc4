import { randomUUID } from 'node:crypto';
import { getFileKind } from '@hayloft/contract/fileTypes';
import type { TranscriptionJob, TranscriptionState } from '@hayloft/contract/jobs';
import type { ServerContext } from '../context';
import type { Database, Transaction } from '../database/connection';
import { requireRole } from '../entries/access';
import { RequestError } from '../errors';
import { enqueueJobs } from '../jobs/enqueueJobs';
import type { TranscriptionJobRow } from '../jobs/tables';
import { getFileContent, type FileContent } from '../versions/contentService';
import { probeDurationSeconds } from './probeDuration';
import {
  findNewestTranscriptionJob,
  findTranscriptionJob,
  insertTranscriptionJob,
} from './repository';
import { findSpeechModel } from './speechModel';
import { transcriptionJob } from './transcriptionJob';

interface Recording {
  fileId: string;
  revision: string;
  durationSeconds: number;
}

/** Checks the role and the file type. It runs ffprobe, so call it outside a transaction. */
export async function inspectRecording(
  context: ServerContext,
  userId: string,
  fileId: string,
): Promise<Recording> {
  const { revision, storageKey } = await getAudioContent(context.database, userId, fileId);
  return { fileId, revision, durationSeconds: await probeDurationSeconds(context, storageKey) };
}

/** While a job for this content is active, a repeated request returns that job. */
export async function startTranscription(
  transaction: Transaction,
  { fileId, revision, durationSeconds }: Recording,
): Promise<TranscriptionJob> {
  const jobId = randomUUID();
  const job = await insertTranscriptionJob(transaction, {
    id: jobId,
    entry_id: fileId,
    revision,
    duration_seconds: durationSeconds,
  });
  if (job.id === jobId) await enqueueJobs(transaction, transcriptionJob, [{ jobId }]);
  return serializeJob(job);
}

/** Everybody who may play a recording may read its transcript. */
export async function findTranscription(
  database: Database,
  userId: string,
  jobId: string,
): Promise<TranscriptionJob | undefined> {
  const job = await findTranscriptionJob(database, jobId);
  if (!job) return undefined;
  await requireRole(database, userId, job.entry_id, 'viewer');
  return serializeJob(job);
}

export async function getTranscriptionState(
  context: ServerContext,
  userId: string,
  fileId: string,
): Promise<TranscriptionState> {
  const { revision, storageKey } = await getAudioContent(context.database, userId, fileId);
  const job = await findNewestTranscriptionJob(context.database, revision);
  const model = findSpeechModel(context.config.speechModelDirectory);
  return {
    durationSec: job?.duration_seconds ?? (await probeDurationSeconds(context, storageKey)),
    language: model?.language ?? null,
    job: job ? serializeJob(job) : null,
  };
}

async function getAudioContent(
  database: Database,
  userId: string,
  fileId: string,
): Promise<FileContent> {
  const content = await getFileContent(database, userId, fileId);
  if (getFileKind(content.mime) !== 'audio')
    throw new RequestError('unsupported_content', 'Only audio files can be transcribed');
  return content;
}

function serializeJob(job: TranscriptionJobRow): TranscriptionJob {
  const isDone = job.status === 'done';
  const fraction = job.duration_seconds > 0 ? job.processed_seconds / job.duration_seconds : 0;
  return {
    id: job.id,
    audioFileId: job.entry_id,
    durationSec: job.duration_seconds,
    status: job.status,
    progress: isDone ? 1 : Math.min(fraction, 1),
    text: isDone ? job.text : null,
    error: job.error,
  };
}
