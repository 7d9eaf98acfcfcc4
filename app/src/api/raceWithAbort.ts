import { createCancelledError } from './ApiError';

/** Settles as `promise` does, or rejects with `cancelled` as soon as `signal` aborts. */
export function raceWithAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createCancelledError());
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
