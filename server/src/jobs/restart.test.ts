import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { waitForJob } from '@hayloft/dev/testing/jobs';
import { createShortRecording } from '@hayloft/dev/testing/recordings';
import { createTemporaryStorage } from '@hayloft/dev/testing/testServer';
import { signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { createUser } from '../auth/userService';
import { parseConfig } from '../config';
import { closeContext, openContext } from '../context';
import { startServer } from '../startServer';

async function startServerProcess() {
  const storage = await createTemporaryStorage();
  addTestCleanup(storage.removeStorage);
  const environment = {
    ...storage.environment,
    PORT: String(await findFreePort()),
    LOG_LEVEL: 'error',
  };
  const config = parseConfig(environment);
  const context = await openContext(config);
  await createUser(context.database, {
    username: 'owner',
    displayName: 'Owner',
    password: TEST_PASSWORD,
  });
  await closeContext(context);

  const serverProcess = execa('node', ['--import', 'tsx', 'server/src/main.ts'], {
    env: environment,
    reject: false,
  });
  addTestCleanup(() => serverProcess.kill());
  await waitUntil(() => fetch(`${config.publicUrl}/status`).catch(() => null), 60_000);
  return { config, serverProcess, user: await signInTestUser(config.publicUrl, 'owner') };
}

it.each(['SIGKILL', 'SIGTERM'] as const)(
  'runs a job again after %s interrupted it',
  async (signal) => {
    const { config, serverProcess, user } = await startServerProcess();
    const file = await user.createFile('memo.wav', { content: createShortRecording() });
    const { data: job } = await user.http.post('/transcribe', { fileId: file.id });
    await waitUntil(async () => (await user.http.get(`/jobs/${job.id}`)).data.status === 'running');

    serverProcess.kill(signal);
    await serverProcess;
    const restartedServer = await startServer(config);
    addTestCleanup(restartedServer.stop);

    expect((await user.http.get(`/jobs/${job.id}`)).data.status).toBe('running');
    expect((await waitForJob(user, job)).text).toContain('kitchen renovation');
  },
);
