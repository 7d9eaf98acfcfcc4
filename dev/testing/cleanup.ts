const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, under both Jest and Vitest. */
export function addTestCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runTestCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
