import type { CancelTimer, Clock } from '@/platform/clock';
import { waitForAll } from '@/utils/async';
import type { SlotPool } from './SlotPool';

export const TIME_SLICE_MS = 30_000;

interface SlotLeaseOptions {
  pool: SlotPool;
  clock: Clock;
  /** Cancels the run. */
  signal: AbortSignal;
  onActivityChange(activity: 'queued' | 'running'): void;
}

/**
 * One run's lease of a slot. When its time slice ends while other runs wait, its transfers are
 * interrupted, and it queues again and continues where it was.
 */
export class SlotLease {
  private readonly itemControllers = new Set<AbortController>();
  private cancelSliceTimer: CancelTimer | null = null;
  private nextSliceMs = TIME_SLICE_MS;
  private isInterrupted = false;

  constructor(private readonly options: SlotLeaseOptions) {
    options.signal.addEventListener('abort', () => this.interruptItems());
  }

  async acquireSlot(): Promise<void> {
    const { pool, signal, onActivityChange } = this.options;
    onActivityChange('queued');
    await pool.acquireSlot(signal);
    this.isInterrupted = signal.aborted;
    this.startSliceTimer(this.nextSliceMs);
    // Slices double until an item completes, so that a chunk fits into one on any connection.
    this.nextSliceMs *= 2;
    onActivityChange('running');
  }

  /** Does nothing when no slot is held. */
  releaseSlot(): void {
    if (!this.cancelSliceTimer) return;
    this.cancelSliceTimer();
    this.cancelSliceTimer = null;
    this.options.pool.releaseSlot();
  }

  /** An item whose `signal` aborts is processed again in the next slice. Any other error rejects. */
  async processItems<Item>(
    items: Item[],
    concurrency: number,
    processItem: (item: Item, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const stack = [...items].reverse();
    while (stack.length > 0) {
      if (this.isInterrupted) {
        this.releaseSlot();
        await this.acquireSlot();
      }
      const workerCount = Math.min(concurrency, stack.length);
      await waitForAll(
        Array.from({ length: workerCount }, () => this.runWorker(stack, processItem)),
      );
    }
  }

  private async runWorker<Item>(
    stack: Item[],
    processItem: (item: Item, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    while (stack.length > 0 && !this.isInterrupted) {
      const item = stack.pop() as Item;
      const controller = new AbortController();
      this.itemControllers.add(controller);
      try {
        await processItem(item, controller.signal);
        this.nextSliceMs = TIME_SLICE_MS;
      } catch (error) {
        if (!controller.signal.aborted) {
          this.interruptItems();
          throw error;
        }
        stack.push(item);
      } finally {
        this.itemControllers.delete(controller);
      }
    }
  }

  private startSliceTimer(delayMs: number): void {
    this.cancelSliceTimer = this.options.clock.startTimer(delayMs, () => {
      if (this.options.pool.hasWaiters) this.interruptItems();
      else this.startSliceTimer(TIME_SLICE_MS);
    });
  }

  private interruptItems(): void {
    this.isInterrupted = true;
    for (const controller of this.itemControllers) controller.abort();
  }
}
