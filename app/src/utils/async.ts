/** Lets rendering and input run between two slices of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** As `Promise.all`, but rejects only after all `promises` have settled. */
export async function waitForAll<Result>(promises: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Returns 1 s for the first failure, and doubles with each further one up to `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs = 30_000): number {
  return Math.min(1000 * 2 ** (failureCount - 1), maxDelayMs);
}
