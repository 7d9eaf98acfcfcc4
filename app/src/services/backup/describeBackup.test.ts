import { FakeClock } from '@hayloft/dev/fakes/FakeClock';
import { expect, it } from 'vitest';
import { createBackupConfigStore, createBackupStateStore } from '@/stores/backupStores';
import { describeBackup } from './describeBackup';
import { ProgressReporter } from './ProgressReporter';

it.each([
  [2, 1000, '2 of 2,040'],
  [1320, 10, '1,320 of 2,040 · under a minute left'],
  [1320, 1000, '1,320 of 2,040 · about 12 min left'],
  [1320, 20_000, '1,320 of 2,040 · about 4 h left'],
  [1320, 360_000, '1,320 of 2,040 · about 3 days left'],
])('describes %i uploads of %i ms each as "%s"', (uploadCount, durationMs, expectedDetail) => {
  const clock = new FakeClock();
  const stateStore = createBackupStateStore();
  stateStore.setState({ counts: { pending: 2040, uploaded: 0, failed: 0 } });
  const progress = new ProgressReporter(clock, {
    configStore: createBackupConfigStore(),
    stateStore,
  });

  for (let index = 0; index < uploadCount; index++) {
    clock.advanceTime(durationMs);
    progress.reportSuccess('2024-06-01T00:00:00.000Z');
  }

  expect(describeBackup('uploading', stateStore.getState()).detail).toBe(expectedDetail);
});
