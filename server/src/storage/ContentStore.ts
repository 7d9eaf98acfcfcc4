import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { syncPath } from './files';

const SHARD_COUNT = 256;
const PRIVATE_DIRECTORY = { recursive: true, mode: 0o700 };

export interface StoredContent {
  storageKey: string;
  sha256: string;
  sizeBytes: number;
}

/** The data directory: one immutable file per content version, named by its `storageKey`. */
export class ContentStore {
  readonly contentDirectory: string;
  /** Incomplete tus uploads. */
  readonly uploadDirectory: string;
  /** Derived files, which are rendered again when they are missing. */
  readonly cacheDirectory: string;
  readonly temporaryDirectory: string;

  private constructor(dataDirectory: string) {
    this.contentDirectory = path.join(dataDirectory, 'content');
    this.uploadDirectory = path.join(dataDirectory, 'uploads');
    this.cacheDirectory = path.join(dataDirectory, 'cache');
    this.temporaryDirectory = path.join(dataDirectory, 'temporary');
  }

  static async open(dataDirectory: string): Promise<ContentStore> {
    const store = new ContentStore(dataDirectory);
    const shardDirectories = Array.from({ length: SHARD_COUNT }, (_, index) =>
      path.join(store.contentDirectory, index.toString(16).padStart(2, '0')),
    );
    const directories = [
      store.uploadDirectory,
      store.cacheDirectory,
      store.temporaryDirectory,
      ...shardDirectories,
    ];
    await Promise.all(directories.map((directory) => mkdir(directory, PRIVATE_DIRECTORY)));
    await syncPath(store.contentDirectory);
    await syncPath(dataDirectory);
    return store;
  }

  getPath(storageKey: string): string {
    return path.join(this.contentDirectory, storageKey.slice(0, 2), storageKey);
  }

  /** The directory for files derived from `storageKey`. It is removed with the content. */
  getDerivedDirectory(storageKey: string): string {
    return path.join(this.cacheDirectory, storageKey.slice(0, 2), storageKey);
  }

  /** Returns an unused path on the file system of the content, from which a rename is atomic. */
  createTemporaryPath(): string {
    return path.join(this.temporaryDirectory, randomUUID());
  }

  /** Moves `sourcePath` into the store, durably, and returns its `storageKey`. */
  async addFile(sourcePath: string): Promise<string> {
    const storageKey = randomUUID();
    const contentPath = this.getPath(storageKey);
    await syncPath(sourcePath);
    await rename(sourcePath, contentPath);
    await syncPath(path.dirname(contentPath));
    return storageKey;
  }

  async removeFile(storageKey: string): Promise<void> {
    await rm(this.getDerivedDirectory(storageKey), { recursive: true, force: true });
    await rm(this.getPath(storageKey), { force: true });
  }

  async getDiskSpace(): Promise<{ freeBytes: number; totalBytes: number }> {
    const { bavail, blocks, bsize } = await statfs(this.contentDirectory);
    return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
  }
}
