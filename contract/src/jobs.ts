import { z } from 'zod';
import { idSchema } from './ids';

export const JOB_POLL_INTERVAL_MS = 2000;
/** A longer recording gets a warning that its transcription may fail. */
export const LONG_RECORDING_SECONDS = 30 * 60;

export const jobRequestSchema = z.object({ fileId: idSchema });

const baseJobSchema = z.object({
  id: z.string(),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  /** A message for users, when `status` is `failed`. */
  error: z.string().nullable(),
});
export type JobStatus = z.infer<typeof baseJobSchema>['status'];

export const conversionJobSchema = baseJobSchema.extend({
  sourceFileId: z.string(),
  targetType: z.enum(['doc', 'sheet', 'slide']),
  resultFileId: z.string().nullable(),
  /** A message for users about something to check in the result. */
  warning: z.string().nullable(),
});
export type ConversionJob = z.infer<typeof conversionJobSchema>;

export const transcriptionJobSchema = baseJobSchema.extend({
  audioFileId: z.string(),
  /** 0 while the length of the recording is unknown. */
  durationSec: z.number(),
  /** The transcribed fraction of the recording, from 0 to 1. */
  progress: z.number(),
  /** Set when `status` is `done`, and empty if the recording has no speech. */
  text: z.string().nullable(),
});
export type TranscriptionJob = z.infer<typeof transcriptionJobSchema>;

export const jobSchema = z.union([conversionJobSchema, transcriptionJobSchema]);

export const transcriptionStateSchema = z.object({
  durationSec: z.number(),
  /** The language of the server's speech model, for users. Null when no model is installed. */
  language: z.string().nullable(),
  /** The newest job for the file's current version. */
  job: transcriptionJobSchema.nullable(),
});
export type TranscriptionState = z.infer<typeof transcriptionStateSchema>;

export function isJobActive({ status }: { status: JobStatus }): boolean {
  return status === 'queued' || status === 'running';
}
