import type { Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { Timer } from '@/utils/Timer';

/** An import or a burst raises many events, and each scan reads the whole library. */
const THROTTLE_MS = 3000;

/** Calls `onChange` after the photo library changes, at most once per THROTTLE_MS. */
export class LibraryWatcher {
  private unsubscribe: Unsubscribe | null = null;
  private readonly changeTimer: Timer;

  constructor(
    private readonly platform: Pick<Platform, 'photoLibrary' | 'clock'>,
    private readonly onChange: () => void,
  ) {
    this.changeTimer = new Timer(platform.clock);
  }

  /** Needs permission to read the library. Does nothing when it is already watching. */
  startWatching(): void {
    this.unsubscribe ??= this.platform.photoLibrary.subscribe(() =>
      this.changeTimer.throttleCallback(THROTTLE_MS, this.onChange),
    );
  }

  dispose(): void {
    this.unsubscribe?.();
    this.changeTimer.cancelCallback();
  }
}
