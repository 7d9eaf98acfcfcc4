import { setTimeout as delay } from 'node:timers/promises';
import { isJobActive, type ConversionJob, type TranscriptionJob } from '@hayloft/contract/jobs';
import { requireSuccess, type TestUser } from './TestUser';

const POLL_INTERVAL_MS = 50;

/** Returns the job once it is done or failed. */
export async function waitForJob<Job extends ConversionJob | TranscriptionJob>(
  user: TestUser,
  job: Job,
): Promise<Job> {
  let currentJob = job;
  while (isJobActive(currentJob)) {
    await delay(POLL_INTERVAL_MS);
    currentJob = requireSuccess(await user.http.get(`/jobs/${job.id}`));
  }
  return currentJob;
}

export async function convertFile(user: TestUser, fileId: string): Promise<ConversionJob> {
  return waitForJob(user, requireSuccess(await user.http.post('/convert', { fileId })));
}

export async function transcribeFile(user: TestUser, fileId: string): Promise<TranscriptionJob> {
  return waitForJob(user, requireSuccess(await user.http.post('/transcribe', { fileId })));
}
