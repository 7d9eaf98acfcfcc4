import { expect, it } from 'vitest';
import { ApiError, createConnectionError } from '@/api/ApiError';
import { pollJob } from './pollJob';

/** Polls a job whose replies are `replies`, on a clock whose timers fire at once. */
function startPolling(replies, controller = new AbortController()) {
  const requestTimesMs = [];
  let timeMs = 0;
  const result = pollJob({
    clock: {
      getTime: () => timeMs,
      startTimer(delayMs, callback) {
        timeMs += delayMs;
        const timer = setImmediate(callback);
        return () => clearImmediate(timer);
      },
    },
    signal: controller.signal,
    async fetchJob() {
      requestTimesMs.push(timeMs);
      const reply = replies.shift();
      if (reply instanceof Error) throw reply;
      return { status: reply };
    },
    onProgress() {},
  });
  return { result, requestTimesMs };
}

it.each(['done', 'failed'])('polls every 2 s until the job is %s', async (status) => {
  const { result, requestTimesMs } = startPolling(['queued', 'running', status]);

  expect(await result).toEqual({ status });
  expect(requestTimesMs).toEqual([0, 2000, 4000]);
});

it('keeps polling while the server is unreachable', async () => {
  const { result } = startPolling(['running', createConnectionError('unreachable'), 'done']);

  expect(await result).toEqual({ status: 'done' });
});

it('stops when the server refuses', async () => {
  const { result } = startPolling(['running', new ApiError('not_found', 'Deleted', 404)]);

  await expect(result).rejects.toThrow('Deleted');
});

it('sends no request after it is aborted', async () => {
  const controller = new AbortController();
  const { result, requestTimesMs } = startPolling(['running', 'done'], controller);

  controller.abort();

  await expect(result).rejects.toThrow('Cancelled');
  expect(requestTimesMs).toEqual([0]);
});
