const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, under both Jest and Vitest. */
export function addTestCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Removes the cleanups that were added so far, and returns a function that runs them. */
export function deferTestCleanups(): () => Promise<void> {
  const deferredCleanups = cleanups.splice(0).reverse();
  return async () => {
    for (const cleanup of deferredCleanups) await cleanup();
  };
}

export async function runTestCleanups(): Promise<void> {
  const runCleanups = deferTestCleanups();
  await runCleanups();
}
