import { cleanupJob } from '../maintenance/cleanupJob';
import type { JobDefinition } from './types';

export const JOB_DEFINITIONS: JobDefinition[] = [cleanupJob];
