import type { CancelTimer, Clock } from '@/platform/clock';

/** Holds at most one pending callback. */
export class Timer {
  private cancelClockTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  get isPending(): boolean {
    return this.cancelClockTimer !== null;
  }

  /** Replaces the pending callback. */
  scheduleCallback(delayMs: number, callback: () => void): void {
    this.cancelCallback();
    this.cancelClockTimer = this.clock.startTimer(delayMs, () => {
      this.cancelClockTimer = null;
      callback();
    });
  }

  /** Does nothing while a callback is pending, so a burst of calls leads to one callback. */
  throttleCallback(delayMs: number, callback: () => void): void {
    if (!this.isPending) this.scheduleCallback(delayMs, callback);
  }

  cancelCallback(): void {
    this.cancelClockTimer?.();
    this.cancelClockTimer = null;
  }
}
