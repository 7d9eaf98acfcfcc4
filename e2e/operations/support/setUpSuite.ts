import { deferTestCleanups } from '@hayloft/dev/testing/cleanup';
import { afterAll, beforeAll } from 'vitest';

/** Like `beforeAll`, but the cleanups that `runSetup` adds run after the last test of the suite. */
export function setUpSuite(runSetup: () => Promise<void>) {
  let runCleanups: () => Promise<void>;
  beforeAll(async () => {
    try {
      await runSetup();
    } finally {
      runCleanups = deferTestCleanups();
    }
  });
  afterAll(() => runCleanups());
}
