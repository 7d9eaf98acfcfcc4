import type { Clock } from '@/platform/clock';
import { Timer } from '@/utils/Timer';

/** A list of 10,000 items then renders twice a second at most. */
export const RENDER_INTERVAL_MS_PER_ITEM = 0.05;
const MIN_THROTTLED_ITEM_COUNT = 200;

/**
 * Throttles a callback whose cost grows with a list, by an interval that grows with it too. Its
 * share of the time thus stays the same, however long the list is and however often it changes.
 */
export class ProportionalThrottle {
  private readonly timer: Timer;
  /** Set while a call waits for the end of the interval. */
  private pendingItemCount: number | null = null;

  constructor(
    clock: Clock,
    private readonly intervalMsPerItem: number,
    private readonly callback: () => void,
  ) {
    this.timer = new Timer(clock);
  }

  /** Calls back at once or, during an interval, at its end. A short list starts no interval. */
  requestCall(itemCount: number): void {
    this.pendingItemCount = Math.max(itemCount, this.pendingItemCount ?? 0);
    if (!this.timer.isPending) this.flushCall();
  }

  /** Makes a waiting call now. */
  flushCall(): void {
    const itemCount = this.pendingItemCount;
    if (itemCount === null) return;
    this.pendingItemCount = null;
    if (itemCount >= MIN_THROTTLED_ITEM_COUNT)
      this.timer.scheduleCallback(itemCount * this.intervalMsPerItem, () => this.flushCall());
    this.callback();
  }
}
