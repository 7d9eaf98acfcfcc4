import { batchReceiptSchema, MAX_BATCH_FILES, type UploadReceipt } from '@hayloft/contract/uploads';
import { createCancelledError } from '@/api/ApiError';
import { parseResponse } from '@/api/responses';
import { createBatchRequest } from '@/api/uploads';
import type { EntryCatalog } from '../entries/EntryCatalog';
import { createStagingUri } from './createStagingUri';
import type { TransferOrigin, TransferScheduler, TransferSummary } from './TransferScheduler';
import { runChunkRequest, type TransferAttempt, type TransferEnvironment } from './transport';
import { requireUnchangedSource, type Upload } from './Uploader';

export const MAX_BATCHED_FILE_BYTES = 128_000;
/** With its manifest, a batch stays below 1 MiB, the default request limit of nginx. */
const MAX_BATCH_CONTENT_BYTES = 400_000;

interface Batch {
  summary: TransferSummary;
  uploads: Set<Upload>;
  controller: AbortController;
}

interface OpenBatch extends Batch {
  /** Empty when the request failed. */
  receipts: Promise<UploadReceipt[]>;
}

/** Sends small files that wait for a transfer slot in one request, which saves their round trips. */
export class UploadBatcher {
  /** A batch takes more files until it is full or starts. */
  private readonly openBatches = new Map<TransferOrigin, OpenBatch>();

  constructor(
    private readonly environment: TransferEnvironment & { catalog: EntryCatalog },
    private readonly scheduler: TransferScheduler,
  ) {}

  /** Returns null when the batch failed. The file then needs a request of its own, with its own error. */
  uploadFile(
    upload: Upload,
    origin: TransferOrigin,
    signal?: AbortSignal,
  ): Promise<UploadReceipt | null> {
    if (signal?.aborted) return Promise.reject(createCancelledError());
    const { summary, uploads, controller, receipts } = this.getOpenBatch(origin, upload.sizeBytes);
    uploads.add(upload);
    Object.assign(summary, summarizeUploads([...uploads]));

    return new Promise((resolve, reject) => {
      function cancelUpload(): void {
        uploads.delete(upload);
        Object.assign(summary, summarizeUploads([...uploads]));
        if (uploads.size === 0) controller.abort();
        reject(createCancelledError());
      }
      signal?.addEventListener('abort', cancelUpload);
      void receipts.then((results) => {
        signal?.removeEventListener('abort', cancelUpload);
        resolve(results.find(({ revision }) => revision === upload.metadata.revision) ?? null);
      });
    });
  }

  private getOpenBatch(origin: TransferOrigin, addedBytes: number): OpenBatch {
    const currentBatch = this.openBatches.get(origin);
    if (currentBatch && hasCapacity(currentBatch, addedBytes)) return currentBatch;

    const id = this.environment.platform.createUuid();
    const batch: Batch = {
      summary: { id, origin, direction: 'upload', name: '', sizeBytes: 0 },
      uploads: new Set(),
      controller: new AbortController(),
    };
    const openBatch = { ...batch, receipts: this.scheduleBatch(batch).catch(() => []) };
    this.openBatches.set(origin, openBatch);
    return openBatch;
  }

  private async scheduleBatch({ summary, uploads, controller }: Batch): Promise<UploadReceipt[]> {
    const receipts = await this.scheduler.runJob({
      summary,
      signal: controller.signal,
      canStart: () => true,
      runAttempt: (attempt) => {
        if (this.openBatches.get(summary.origin)?.summary === summary)
          this.openBatches.delete(summary.origin);
        return this.sendBatch([...uploads], attempt).catch(() => []);
      },
    });
    await this.environment.catalog.applyChange({
      updatedEntries: receipts.flatMap(({ entry }) => entry ?? []),
    });
    return receipts;
  }

  private async sendBatch(uploads: Upload[], attempt: TransferAttempt): Promise<UploadReceipt[]> {
    const { api, platform, stagingDirectory } = this.environment;
    const { fileSystem, fileTransport } = platform;
    const fileUri = await createStagingUri(platform, stagingDirectory);
    const manifest = uploads.map(({ metadata, sizeBytes }) => ({ metadata, sizeBytes }));
    try {
      await fileSystem.writeText(fileUri, `${JSON.stringify(manifest)}\n`);
      for (const upload of uploads) {
        await requireUnchangedSource(this.environment, upload);
        await fileSystem.appendRange(
          upload.sourceUri,
          { offset: 0, length: upload.sizeBytes },
          fileUri,
        );
      }
      const response = await runChunkRequest(this.environment, attempt, 0, (control) =>
        fileTransport.uploadFile({ ...createBatchRequest(api), ...control, fileUri }),
      );
      return parseResponse(batchReceiptSchema, response).receipts;
    } finally {
      await fileSystem.deleteFile(fileUri);
    }
  }
}

function hasCapacity({ summary, uploads, controller }: Batch, addedBytes: number): boolean {
  return (
    !controller.signal.aborted &&
    uploads.size < MAX_BATCH_FILES &&
    summary.sizeBytes + addedBytes <= MAX_BATCH_CONTENT_BYTES
  );
}

function summarizeUploads(uploads: Upload[]): Pick<TransferSummary, 'name' | 'sizeBytes'> {
  const [firstUpload, secondUpload] = uploads;
  return {
    name: firstUpload && !secondUpload ? firstUpload.metadata.name : `${uploads.length} files`,
    sizeBytes: uploads.reduce((byteCount, upload) => byteCount + upload.sizeBytes, 0),
  };
}
