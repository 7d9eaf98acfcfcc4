import { conversionJob } from '../conversion/conversionJob';
import { extractionJob } from '../fullText/extractionJob';
import { cleanupJob } from '../maintenance/cleanupJob';
import { purgeJob } from '../trash/jobs';
import { renderDocumentsJob, renderMediaJob, trimCacheJob } from '../previews/jobs';
import { transcriptionJob } from '../transcription/transcriptionJob';
import type { JobDefinition } from './types';

export const JOB_DEFINITIONS: JobDefinition[] = [
  cleanupJob,
  conversionJob,
  transcriptionJob,
  extractionJob,
  renderDocumentsJob,
  renderMediaJob,
  trimCacheJob,
  purgeJob,
];
