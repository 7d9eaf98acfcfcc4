import { configureGlobal } from 'fast-check';
import { afterEach } from 'vitest';
import { runTestCleanups } from '../cleanup';

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });

afterEach(runTestCleanups);
