import { createFakePlatform } from '@hayloft/dev/fakes/createFakePlatform';
import { beforeEach, expect, it } from 'vitest';
import { yieldToEventLoop } from '@/utils/async';
import { AutomaticRunner } from './AutomaticRunner';
import { BackgroundWork } from './BackgroundWork';
import { ConnectionMonitor } from './ConnectionMonitor';
import { Lifetime } from './Lifetime';

let session, runner, runs;

beforeEach(async () => {
  const platform = createFakePlatform();
  const lifetime = new Lifetime();
  const connection = new ConnectionMonitor(platform, lifetime, async () => {});
  await connection.start();
  session = { platform, lifetime, connection, backgroundWork: new BackgroundWork() };
  runs = [];
  runner = new AutomaticRunner(
    session,
    (signal) => new Promise((finishRun) => runs.push({ signal, finishRun })),
  );
  runner.start();
  await yieldToEventLoop();
});

async function finishAllRuns() {
  for (const run of runs) {
    run.finishRun();
    await yieldToEventLoop();
  }
}

it('runs once more for all requests that arrive during a run', async () => {
  runner.requestRun();
  runner.requestRun();

  await finishAllRuns();

  expect(runs).toHaveLength(2);
});

it('does not treat the end of a system dialog as an opening', async () => {
  session.platform.lifecycle.setState('inactive');
  session.platform.lifecycle.setState('active');

  await finishAllRuns();

  expect(runs).toHaveLength(1);
});

it('keeps running when the background task expires after the app was opened', () => {
  const controller = new AbortController();
  void session.backgroundWork.runJobs(controller.signal);

  controller.abort();

  expect(runs[0].signal.aborted).toBe(false);
});
