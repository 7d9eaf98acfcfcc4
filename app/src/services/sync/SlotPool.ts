import { createCancelledError } from '@/api/ApiError';

/** A first-in, first-out semaphore whose waiters can be cancelled. */
export class SlotPool {
  private readonly waiters = new Set<() => void>();

  constructor(private freeSlotCount: number) {}

  get hasWaiters(): boolean {
    return this.waiters.size > 0;
  }

  async acquireSlot(signal: AbortSignal): Promise<void> {
    if (signal.aborted) throw createCancelledError();
    if (this.freeSlotCount > 0) {
      this.freeSlotCount -= 1;
      return;
    }
    return new Promise((resolve, reject) => {
      const cancelWait = (): void => {
        this.waiters.delete(grantSlot);
        reject(createCancelledError());
      };
      const grantSlot = (): void => {
        this.waiters.delete(grantSlot);
        signal.removeEventListener('abort', cancelWait);
        resolve();
      };
      signal.addEventListener('abort', cancelWait);
      this.waiters.add(grantSlot);
    });
  }

  releaseSlot(): void {
    const [grantSlot] = this.waiters;
    if (grantSlot) grantSlot();
    else this.freeSlotCount += 1;
  }
}
