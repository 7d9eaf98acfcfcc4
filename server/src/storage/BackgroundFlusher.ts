import { MIB } from '@hayloft/contract/limits';
import { syncPath } from './files';

const FLUSH_INTERVAL_BYTES = 64 * MIB;

/** Writes a growing file to disk while it arrives, so that its last fsync has little left to do. */
export class BackgroundFlusher {
  private unflushedBytes = 0;
  private lastFlush: Promise<void> = Promise.resolve();

  constructor(private readonly filePath: string) {}

  addWrittenBytes(byteCount: number): void {
    this.unflushedBytes += byteCount;
    if (this.unflushedBytes < FLUSH_INTERVAL_BYTES) return;
    this.unflushedBytes = 0;
    this.lastFlush = this.lastFlush.then(() => syncPath(this.filePath));
    // waitForFlushes reports the failure.
    this.lastFlush.catch(() => {});
  }

  /** Rejects when an fsync failed, because the kernel reports that failure only once. */
  waitForFlushes(): Promise<void> {
    return this.lastFlush;
  }
}
