import { conversionJob } from '../conversion/conversionJob';
import { extractionJob } from '../fullText/extractionJob';
import { cleanupJob } from '../maintenance/cleanupJob';
import { TRASH_JOBS } from '../trash/jobs';
import { PREVIEW_JOBS } from '../previews/jobs';
import { transcriptionJob } from '../transcription/transcriptionJob';
import type { JobDefinition } from './types';

export const JOB_DEFINITIONS: JobDefinition[] = [
  cleanupJob,
  conversionJob,
  transcriptionJob,
  extractionJob,
  ...PREVIEW_JOBS,
  ...TRASH_JOBS,
];
