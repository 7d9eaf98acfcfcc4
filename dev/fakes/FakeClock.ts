import type { CancelTimer, Clock } from '@/platform/clock';

interface Timer {
  dueMs: number;
  fireTimer(): void;
}

/** Runs at real speed, and can jump. */
export class FakeClock implements Clock {
  private skippedMs = 0;
  private wallClockOffsetMs = 0;
  private readonly timers = new Set<Timer>();

  getTime(): number {
    return this.getMonotonicTime() + this.wallClockOffsetMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer: Timer = {
      dueMs: this.getMonotonicTime() + delayMs,
      fireTimer() {
        cancelTimer();
        callback();
      },
    };
    const timeout = setTimeout(timer.fireTimer, delayMs);
    const cancelTimer = (): void => {
      clearTimeout(timeout);
      this.timers.delete(timer);
    };
    this.timers.add(timer);
    return cancelTimer;
  }

  /** Skips `durationMs`, and fires the timers that become due. */
  advanceTime(durationMs: number): void {
    this.skippedMs += durationMs;
    for (const timer of [...this.timers].sort((left, right) => left.dueMs - right.dueMs)) {
      if (this.timers.has(timer) && timer.dueMs <= this.getMonotonicTime()) timer.fireTimer();
    }
  }

  /** Changes the wall clock, as the phone's settings do. Timers are not affected. */
  setTime(timeMs: number): void {
    this.wallClockOffsetMs = timeMs - this.getMonotonicTime();
  }

  private getMonotonicTime(): number {
    return Date.now() + this.skippedMs;
  }
}
