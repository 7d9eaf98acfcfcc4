import type { UploadReceipt } from '@hayloft/contract/uploads';
import { isSessionError } from '@/api/ApiError';
import type { ConnectionMonitor } from '../ConnectionMonitor';
import type { EntryCatalog } from '../entries/EntryCatalog';
import type { Lifetime } from '../Lifetime';
import type { WriteQueue } from '../writes/WriteQueue';
import { downloadFile, type Download } from './downloadFile';
import { TransferScheduler, type TransferOrigin } from './TransferScheduler';
import type { TransferEnvironment } from './transport';
import { MAX_BATCHED_FILE_BYTES, UploadBatcher } from './UploadBatcher';
import { Uploader, type Upload } from './Uploader';

interface TransferQueueOptions extends TransferEnvironment {
  connection: ConnectionMonitor;
  catalog: EntryCatalog;
  writeQueue: WriteQueue;
  lifetime: Lifetime;
  onSessionError(error: unknown): void;
}

export interface TransferOptions {
  /** The key of the transfer in `progressStore`. */
  id: string;
  origin: TransferOrigin;
  signal?: AbortSignal;
}

/**
 * Moves all bytes between the phone and the server. Each caller persists its own work and submits
 * it again after a relaunch; the server's offset and the partial download preserve the progress.
 */
export class TransferQueue {
  readonly progressStore: TransferScheduler['progressStore'];
  private readonly scheduler: TransferScheduler;
  private readonly uploader: Uploader;
  private readonly batcher: UploadBatcher;

  constructor(private readonly options: TransferQueueOptions) {
    const { platform, connection, writeQueue, lifetime } = options;
    this.scheduler = new TransferScheduler(platform.clock, connection, lifetime);
    this.progressStore = this.scheduler.progressStore;
    this.uploader = new Uploader(options);
    this.batcher = new UploadBatcher(options, this.scheduler);
    lifetime.addCleanup(writeQueue.store.subscribe(() => this.scheduler.startWaitingJobs()));
  }

  async uploadFile(upload: Upload, options: TransferOptions): Promise<UploadReceipt> {
    const { origin, signal } = options;
    const isBatched =
      upload.sizeBytes <= MAX_BATCHED_FILE_BYTES &&
      !this.scheduler.hasFreeSlot(origin) &&
      !this.options.writeQueue.isCreationPending(upload.metadata.parentId);
    const receipt = isBatched ? await this.batcher.uploadFile(upload, origin, signal) : null;
    return receipt ?? this.uploadSeparately(upload, options);
  }

  private async uploadSeparately(
    upload: Upload,
    { id, origin, signal }: TransferOptions,
  ): Promise<UploadReceipt> {
    const { catalog, writeQueue, onSessionError } = this.options;
    const { metadata, sizeBytes } = upload;
    try {
      const receipt = await this.scheduler.runJob({
        summary: { id, origin, direction: 'upload', name: metadata.name, sizeBytes },
        signal,
        canStart: () => !writeQueue.isCreationPending(metadata.parentId),
        runAttempt: (attempt) => this.uploader.uploadFile(upload, attempt),
      });
      if (receipt.entry) await catalog.applyChange({ updatedEntries: [receipt.entry] });
      return receipt;
    } catch (error) {
      // Native upload tasks bypass the API client, which reports every other 401.
      if (isSessionError(error)) onSessionError(error);
      throw error;
    }
  }

  downloadFile(download: Download, { id, origin, signal }: TransferOptions): Promise<void> {
    const { fileId, name, sizeBytes } = download.content;
    return this.scheduler.runJob({
      summary: { id, origin, direction: 'download', name, sizeBytes },
      signal,
      canStart: () => !this.options.writeQueue.isCreationPending(fileId),
      runAttempt: (attempt) => downloadFile(this.options, download, origin, attempt),
    });
  }
}
