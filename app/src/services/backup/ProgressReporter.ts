import type { Clock } from '@/platform/clock';
import type { PhotoAsset } from '@/platform/photoLibrary';
import type { BackupStores } from '@/stores/backupStores';

const MIN_SAMPLE_COUNT = 5;
const MAX_SAMPLE_COUNT = 100;

/** Updates the stores during one run. It counts in memory, because a recount reads every row. */
export class ProgressReporter {
  /** The start of the sampling window, followed by the times at which the latest assets finished. */
  private readonly timesMs: number[];

  constructor(
    private readonly clock: Clock,
    private readonly stores: BackupStores,
  ) {
    this.timesMs = [clock.getTime()];
  }

  reportCurrentAsset(currentAsset: PhotoAsset | undefined): void {
    if (currentAsset) this.stores.stateStore.setState({ activity: 'uploading', currentAsset });
  }

  reportSuccess(capturedAt: string): void {
    const { configStore } = this.stores;
    if (capturedAt > (configStore.getState().lastAssetDate ?? ''))
      configStore.setState({ lastAssetDate: capturedAt });
    this.countAsset('uploaded');
  }

  reportFailure(): void {
    this.countAsset('failed');
  }

  private countAsset(status: 'uploaded' | 'failed'): void {
    this.timesMs.push(this.clock.getTime());
    if (this.timesMs.length > MAX_SAMPLE_COUNT + 1) this.timesMs.shift();
    this.stores.stateStore.setState(({ counts }) => {
      const pending = Math.max(0, counts.pending - 1);
      return {
        counts: { ...counts, pending, [status]: counts[status] + 1 },
        remainingMs: this.estimateRemainingMs(pending),
      };
    });
  }

  private estimateRemainingMs(pendingCount: number): number | null {
    const [startMs = 0, ...samples] = this.timesMs;
    if (samples.length < MIN_SAMPLE_COUNT) return null;
    return ((this.clock.getTime() - startMs) / samples.length) * pendingCount;
  }
}
