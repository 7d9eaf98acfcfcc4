import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { TestRemoteFolder } from '@hayloft/dev/testing/TestRemoteFolder';
import { TestSyncTask } from '@hayloft/dev/testing/TestSyncTask';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';
import { STABILITY_WINDOW_MS } from '@/services/sync/scanning/scanLocalDirectory';
import { runWithFault } from './runWithFault';
import { generateScenario } from './scenario';
import { SimulatedUser } from './SimulatedUser';

// A seed fixes the actions and the faults. The order of concurrent requests can still vary.
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const server = await setUpTestServer();
const account = await createTestUser(server);

async function createTask(folder, { ignoresCase }) {
  const phone = await createSignedInPhone(account);
  phone.platform.directoryAccess.storage.ignoresCase = ignoresCase;
  phone.platform.network.setType('cellular');
  const task = new TestSyncTask(phone);
  await task.addTask(folder);
  return task;
}

/** A phone keeps its own Unicode normalization of a name. */
function normalizeNames(value) {
  return JSON.parse(JSON.stringify(value).normalize('NFC'));
}

it.each(SEEDS)('converges with no content lost for seed %d', async (seed) => {
  const remote = new TestRemoteFolder(account, await account.createFolder(`Seed ${seed}`));
  const tasks = [
    await createTask(remote.folder, { ignoresCase: true }),
    await createTask(remote.folder, { ignoresCase: false }),
  ];
  const user = new SimulatedUser();

  for (const steps of generateScenario(seed)) {
    await Promise.all(
      steps.map(async ({ actions, runsSync, fault }, index) => {
        for (const action of actions) user.applyAction(tasks[index], action);
        if (runsSync) await runWithFault(tasks[index], user, fault);
      }),
    );
  }
  for (const task of [...tasks, ...tasks]) {
    task.phone.platform.clock.advanceTime(STABILITY_WINDOW_MS);
    await runWithFault(task, user, null);
  }

  const remoteFiles = await remote.readFiles();
  const remotePaths = await remote.listPaths();
  expect(Object.values(remoteFiles)).toEqual(expect.arrayContaining([...user.expectedContents]));
  for (const task of tasks) {
    expect(await task.getIssues()).toMatchObject({ skippedFiles: [] });
    expect(task.state).toMatchObject({ error: null, isPaused: false, pendingCount: 0 });
    expect(normalizeNames(task.readFiles())).toEqual(remoteFiles);
    expect(normalizeNames(task.listPaths()).sort()).toEqual(remotePaths);
  }
});
