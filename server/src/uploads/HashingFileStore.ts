import { createHash, type Hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MIB } from '@hayloft/contract/limits';
import { FileStore } from '@tus/file-store';
import { LRUCache } from 'lru-cache';
import { hasErrorCode, isStorageFullError } from '../errors';
import { BackgroundFlusher } from '../storage/BackgroundFlusher';
import { computeSha256 } from '../storage/files';

interface PartialHash {
  hash: Hash;
  byteCount: number;
}

/** A tus store that hashes bytes as they arrive, so that a commit need not read the file again. */
export class HashingFileStore extends FileStore {
  override extensions = ['creation', 'creation-with-upload', 'termination'];
  private readonly partialHashes = new LRUCache<string, PartialHash>({ max: 1000 });

  getPath(uploadId: string): string {
    return path.join(this.directory, uploadId);
  }

  override async write(source: Readable, uploadId: string, offset: number): Promise<number> {
    const hash = this.takeHash(uploadId, offset);
    const filePath = this.getPath(uploadId);
    let byteCount = offset;

    async function* processChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
      const flusher = new BackgroundFlusher(filePath);
      for await (const chunk of chunks) {
        hash?.update(chunk);
        byteCount += chunk.length;
        flusher.addWrittenBytes(chunk.length);
        yield chunk;
      }
      await flusher.waitForFlushes();
    }

    try {
      await pipeline(
        source,
        processChunks,
        createWriteStream(filePath, { flags: 'r+', start: offset, highWaterMark: 4 * MIB }),
      );
    } catch (error) {
      // A partial file would keep the disk full, and after an I/O error its bytes are unreliable.
      if (isStorageFullError(error) || hasErrorCode(error, 'EIO')) await this.remove(uploadId);
      throw error;
    }
    if (hash) this.partialHashes.set(uploadId, { hash, byteCount });
    return byteCount;
  }

  /** Reads the file only if a restart or a failed write discarded the partial hash. */
  async getSha256(uploadId: string, sizeBytes: number): Promise<string> {
    return (
      this.takeHash(uploadId, sizeBytes)?.digest('hex') ?? computeSha256(this.getPath(uploadId))
    );
  }

  /** Removes and returns the hash of exactly the first `byteCount` bytes, if there is one. */
  private takeHash(uploadId: string, byteCount: number): Hash | undefined {
    const partialHash = this.partialHashes.get(uploadId);
    this.partialHashes.delete(uploadId);
    if (byteCount === 0) return createHash('sha256');
    return partialHash?.byteCount === byteCount ? partialHash.hash : undefined;
  }
}
