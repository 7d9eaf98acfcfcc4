import { logError } from '@/utils/errors';

/** The lifetime of a session. Services register their teardown here. */
export class Lifetime {
  private readonly controller = new AbortController();
  private readonly cleanups: (() => unknown)[] = [];

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Stops requests and queues at once, ahead of `dispose`. */
  abortSignal(): void {
    this.controller.abort();
  }

  /** Aborts `signal`, then awaits each cleanup, last registered first. Never rejects. */
  async dispose(): Promise<void> {
    this.abortSignal();
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      try {
        await cleanup();
      } catch (error) {
        logError(error);
      }
    }
  }
}
