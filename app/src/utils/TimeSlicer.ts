import { yieldToEventLoop } from './async';

const SLICE_DURATION_MS = 8;

/** Splits a long computation into slices, between which rendering and input can run. */
export class TimeSlicer {
  private sliceStartMs = performance.now();

  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.sliceStartMs < SLICE_DURATION_MS) return;
    await yieldToEventLoop();
    this.sliceStartMs = performance.now();
  }
}
