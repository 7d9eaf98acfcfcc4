import type { Clock } from '@/platform/clock';
import { Timer } from '@/utils/Timer';
import { createCancelledError, createConnectionError } from './ApiError';

interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  signals: (AbortSignal | undefined)[];
}

/**
 * Rejects with `unreachable` after `timeoutMs`, or with `cancelled` when one of `signals` aborts.
 * It does not wait for `runOperation` then, because a cancelled native task may never settle.
 */
export async function runWithTimeout<Result>(
  { clock, timeoutMs, signals }: TimeoutOptions,
  runOperation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (signals.some((signal) => signal?.aborted)) throw createCancelledError();

  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      const isCancelled = signals.some((signal) => signal?.aborted);
      reject(isCancelled ? createCancelledError() : createConnectionError('unreachable'));
    });
  });

  const timer = new Timer(clock);
  const restartTimeout = (): void => timer.scheduleCallback(timeoutMs, abortOperation);
  restartTimeout();

  for (const signal of signals) signal?.addEventListener('abort', abortOperation);
  try {
    return await Promise.race([abortRejection, runOperation(controller.signal, restartTimeout)]);
  } finally {
    timer.cancelCallback();
    for (const signal of signals) signal?.removeEventListener('abort', abortOperation);
  }
}
