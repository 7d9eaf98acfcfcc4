import { getEventListeners } from 'node:events';
import { FakeClock } from '@hayloft/dev/fakes/FakeClock';
import { expect, it } from 'vitest';
import { runWithTimeout } from './runWithTimeout';

it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('Failed'))],
  ['times out', () => new Promise(() => {})],
])('removes its abort listener when the operation %s', async (_outcome, runOperation) => {
  const { signal } = new AbortController();
  const options = { clock: new FakeClock(), timeoutMs: 0, signals: [signal] };

  await Promise.allSettled([runWithTimeout(options, runOperation)]);

  expect(getEventListeners(signal, 'abort')).toEqual([]);
});
