import type { JobDefinition } from '../jobs/types';

export const TRASH_JOBS: JobDefinition[] = [];
