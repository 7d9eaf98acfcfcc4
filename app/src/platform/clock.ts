export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** In the background, timers fire only while the background task runs. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
