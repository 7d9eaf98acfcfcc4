import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { waitForJob } from '@hayloft/dev/testing/jobs';
import { createShortRecording } from '@hayloft/dev/testing/recordings';
import { registerTestRoutes } from '@hayloft/dev/testing/testRoutes';
import { createTemporaryStorage } from '@hayloft/dev/testing/testServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { expect, it } from 'vitest';
import { parseConfig } from '../config';
import { closeContext, openContext } from '../context';
import { startServer } from '../startServer';

async function createConfig() {
  const { environment, removeStorage } = await createTemporaryStorage();
  addTestCleanup(removeStorage);
  return parseConfig({ ...environment, PORT: String(await findFreePort()), LOG_LEVEL: 'error' });
}

async function skipRetryDelays(config) {
  const context = await openContext(config);
  await context.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await closeContext(context);
}

it('finishes a job that a shutdown interrupted after the next start', async () => {
  const config = await createConfig();
  const server = await startServer(config, { extendHttpServer: registerTestRoutes });
  const user = await createTestUser({ url: config.publicUrl });
  const file = await user.createFile('memo.wav', { content: createShortRecording() });
  const { data: job } = await user.http.post('/transcribe', { fileId: file.id });
  await waitUntil(async () => (await user.http.get(`/jobs/${job.id}`)).data.status !== 'queued');

  await server.stop();
  await skipRetryDelays(config);
  const restartedServer = await startServer(config);
  addTestCleanup(restartedServer.stop);

  expect((await waitForJob(user, job)).text).toContain('kitchen renovation');
});
