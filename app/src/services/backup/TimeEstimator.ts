import type { Clock } from '@/platform/clock';

const MIN_SAMPLE_COUNT = 5;
const MAX_SAMPLE_COUNT = 100;

/** Estimates the time left from the rate at which the latest items finished. */
export class TimeEstimator {
  /** The start of the sampling window, followed by one completion time per sample. */
  private readonly timesMs: number[];

  constructor(private readonly clock: Clock) {
    this.timesMs = [clock.getTime()];
  }

  recordCompletion(): void {
    this.timesMs.push(this.clock.getTime());
    if (this.timesMs.length > MAX_SAMPLE_COUNT + 1) this.timesMs.shift();
  }

  /** Returns null until MIN_SAMPLE_COUNT items have finished. */
  estimateRemainingMs(remainingCount: number): number | null {
    const [startMs = 0, ...completionTimesMs] = this.timesMs;
    if (completionTimesMs.length < MIN_SAMPLE_COUNT) return null;
    return ((this.clock.getTime() - startMs) / completionTimesMs.length) * remainingCount;
  }
}
