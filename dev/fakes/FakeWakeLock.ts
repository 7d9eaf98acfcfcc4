import type { WakeLock } from '@/platform/wakeLock';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  async acquireLock(): Promise<void> {
    this.isHeld = true;
  }

  async releaseLock(): Promise<void> {
    this.isHeld = false;
  }
}
