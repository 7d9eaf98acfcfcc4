import { setMaxListeners } from 'node:events';
import { configureGlobal } from 'fast-check';
import { afterEach } from 'vitest';
import { runTestCleanups } from '../cleanup';

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });

// Each request in flight listens to its session's abort signal.
setMaxListeners(200);

afterEach(runTestCleanups);
