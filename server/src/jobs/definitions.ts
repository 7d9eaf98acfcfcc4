import { cleanupJob } from '../maintenance/cleanupJob';
import { TRASH_JOBS } from '../trash/jobs';
import { PREVIEW_JOBS } from '../previews/jobs';
import type { JobDefinition } from './types';

export const JOB_DEFINITIONS: JobDefinition[] = [cleanupJob, ...PREVIEW_JOBS, ...TRASH_JOBS];
