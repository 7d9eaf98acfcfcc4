/** Keeps the display on while the app is in the foreground. */
export interface WakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
