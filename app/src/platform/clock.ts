export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
