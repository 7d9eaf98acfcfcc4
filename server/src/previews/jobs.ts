import type { JobDefinition } from '../jobs/types';

export const PREVIEW_JOBS: JobDefinition[] = [];
