import type { CancelTimer } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';

/** An import or a burst raises many events, and each scan reads the whole library. */
const THROTTLE_MS = 3000;

/** Calls `onChange` after the photo library changes, at most once per THROTTLE_MS. */
export class LibraryWatcher {
  private unsubscribe: Unsubscribe | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'photoLibrary' | 'clock'>,
    private readonly onChange: () => void,
  ) {}

  /** Needs permission to read the library. Does nothing when it is already watching. */
  startWatching(): void {
    this.unsubscribe ??= this.platform.photoLibrary.subscribe(() => {
      this.cancelTimer ??= this.platform.clock.startTimer(THROTTLE_MS, () => {
        this.cancelTimer = null;
        this.onChange();
      });
    });
  }

  dispose(): void {
    this.unsubscribe?.();
    this.cancelTimer?.();
  }
}
