import { GIB, MIB } from '@hayloft/contract/limits';
import {
  uploadReceiptSchema,
  type UploadMetadata,
  type UploadReceipt,
} from '@hayloft/contract/uploads';
import { createConnectionError, isConnectionError } from '@/api/ApiError';
import { parseResponse, type HttpResponse } from '@/api/responses';
import {
  createChunkRequest,
  createEmptyUpload,
  createFirstChunkRequest,
  fetchUploadOffset,
} from '@/api/uploads';
import type { ByteRange } from '@/platform/files';
import { UserFacingError } from '@/utils/errors';
import { createStagingUri } from './createStagingUri';
import { runChunkRequest, type TransferAttempt, type TransferEnvironment } from './transport';

/** Bounds what one interruption costs behind a proxy that forwards only complete requests. */
const MAX_WHOLE_FILE_BYTES = 2 * GIB;
const MAX_CHUNK_BYTES = 16 * MIB;
const MIN_CHUNK_BYTES = MIB / 16;
const CHUNK_SHRINK_FACTOR = 4;

export interface Upload {
  sourceUri: string;
  sizeBytes: number;
  /** Use one `metadata.revision` for the same bytes only. */
  metadata: UploadMetadata;
  /** True when an earlier launch may have sent part of this revision. */
  isResumed?: boolean;
}

/** The tus client. It learns the request size that the proxy in front of the server accepts. */
export class Uploader {
  private maxChunkBytes = MAX_CHUNK_BYTES;
  private hasProxyLimit = false;

  constructor(private readonly environment: TransferEnvironment) {}

  /** Resolves only when the server has confirmed the revision. */
  async uploadFile(upload: Upload, attempt: TransferAttempt): Promise<UploadReceipt> {
    const { sizeBytes, metadata } = upload;
    await requireUnchangedSource(this.environment, upload);
    if (upload.isResumed || attempt.isRetry) {
      const offset = await fetchUploadOffset(
        this.environment.api,
        metadata.revision,
        attempt.signal,
      );
      return this.sendChunks(upload, offset, attempt);
    }

    if (!this.hasProxyLimit && sizeBytes > MAX_CHUNK_BYTES && sizeBytes <= MAX_WHOLE_FILE_BYTES) {
      const response = await this.sendWholeFile(upload, attempt);
      if (response.status !== 413) return parseReceipt(response, metadata.revision);
      this.shrinkChunksBelow(sizeBytes);
    }
    return this.sendChunks(upload, 0, attempt);
  }

  /** Saves the staging copy of each chunk. The server checks the destination before any content. */
  private async sendWholeFile(
    { sourceUri, sizeBytes, metadata }: Upload,
    attempt: TransferAttempt,
  ): Promise<HttpResponse> {
    const { api, platform } = this.environment;
    await createEmptyUpload(api, metadata, sizeBytes, attempt.signal);
    const request = { ...createChunkRequest(api, metadata.revision, 0), fileUri: sourceUri };
    return runChunkRequest(this.environment, attempt, 0, (control) =>
      platform.fileTransport.uploadFile({ ...request, ...control }),
    );
  }

  private async sendChunks(
    upload: Upload,
    startOffset: number,
    attempt: TransferAttempt,
  ): Promise<UploadReceipt> {
    const { sizeBytes, metadata } = upload;
    let offset = startOffset;
    for (;;) {
      const length = Math.min(sizeBytes - offset, this.getChunkBytes(attempt));
      const response = await this.sendChunk(upload, { offset, length }, attempt);
      if (offset + length < sizeBytes && (response.status === 201 || response.status === 204)) {
        offset += length;
        continue;
      }
      try {
        return parseReceipt(response, metadata.revision);
      } catch (error) {
        const isProxyLimit = isConnectionError(error) && error.status === 413;
        if (!isProxyLimit) throw error;
        this.shrinkChunksBelow(length);
      }
    }
  }

  /** Failed attempts use smaller chunks too, because some proxies reset instead of answering 413. */
  private getChunkBytes({ failureCount }: TransferAttempt): number {
    return Math.max(MIN_CHUNK_BYTES, this.maxChunkBytes / CHUNK_SHRINK_FACTOR ** failureCount);
  }

  private shrinkChunksBelow(refusedBytes: number): void {
    if (refusedBytes <= MIN_CHUNK_BYTES) {
      throw new UserFacingError(
        'The proxy in front of your server refuses uploads. Raise its request size limit.',
      );
    }
    this.hasProxyLimit = true;
    while (this.maxChunkBytes >= refusedBytes) this.maxChunkBytes /= CHUNK_SHRINK_FACTOR;
  }

  /** A native upload task sends a whole file, so a partial range is first copied to a staging file. */
  private async sendChunk(
    { sourceUri, sizeBytes, metadata }: Upload,
    range: ByteRange,
    attempt: TransferAttempt,
  ): Promise<HttpResponse> {
    const { api, platform, stagingDirectory } = this.environment;
    const request =
      range.offset === 0
        ? createFirstChunkRequest(api, metadata, sizeBytes)
        : createChunkRequest(api, metadata.revision, range.offset);
    const sendFile = (fileUri: string): Promise<HttpResponse> =>
      runChunkRequest(this.environment, attempt, range.offset, (control) =>
        platform.fileTransport.uploadFile({ ...request, ...control, fileUri }),
      );
    if (range.length === sizeBytes) return sendFile(sourceUri);

    if ((await platform.fileSystem.getFreeBytes()) < range.length) {
      throw new UserFacingError("This phone doesn't have enough free space to continue the upload");
    }
    const chunkUri = await createStagingUri(platform, stagingDirectory);
    try {
      await platform.fileSystem.appendRange(sourceUri, range, chunkUri);
      return await sendFile(chunkUri);
    } finally {
      await platform.fileSystem.deleteFile(chunkUri);
    }
  }
}

export async function requireUnchangedSource(
  { platform }: TransferEnvironment,
  { sourceUri, sizeBytes }: Upload,
): Promise<void> {
  if ((await platform.fileSystem.getFileSize(sourceUri)) !== sizeBytes) {
    throw new UserFacingError(
      'The file changed or was removed from this phone before it was uploaded',
    );
  }
}

function parseReceipt(response: HttpResponse, expectedRevision: string): UploadReceipt {
  const receipt = parseResponse(uploadReceiptSchema, response);
  if (receipt.revision !== expectedRevision) throw createConnectionError('unexpected_response');
  return receipt;
}
