import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listExpiredPaths, syncPath } from './files';

const SHARD_COUNT = 256;
const PRIVATE_DIRECTORY = { recursive: true, mode: 0o700 };

export interface StoredContent {
  storageKey: string;
  sha256: string;
  sizeBytes: number;
}

/** Stored files whose transaction may or may not have committed. */
interface PendingContent<Source = object> {
  /** A file that lists the storage keys, so that they can be found after a crash. */
  markerPath: string;
  files: (Source & { storageKey: string })[];
}

/** The data directory: one immutable file per content version, named by its `storageKey`. */
export class ContentStore {
  readonly contentDirectory: string;
  /** Incomplete tus uploads. */
  readonly uploadDirectory: string;
  /** Derived files, which are rendered again when they are missing. */
  readonly cacheDirectory: string;
  readonly temporaryDirectory: string;
  private readonly pendingDirectory: string;

  private constructor(dataDirectory: string) {
    this.contentDirectory = path.join(dataDirectory, 'content');
    this.uploadDirectory = path.join(dataDirectory, 'uploads');
    this.cacheDirectory = path.join(dataDirectory, 'cache');
    this.temporaryDirectory = path.join(dataDirectory, 'temporary');
    this.pendingDirectory = path.join(dataDirectory, 'pending');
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
      store.pendingDirectory,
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

  /** Moves `sources` into the store, durably. Pass the result to `resolvePendingContent`. */
  async addFiles<Source extends { path: string }>(
    sources: Source[],
  ): Promise<PendingContent<Source>> {
    // The files share one shard, so that one fsync of its directory covers them all.
    const shard = randomUUID().slice(0, 2);
    const files = sources.map((source) => ({
      ...source,
      storageKey: shard + randomUUID().slice(2),
    }));
    const markerPath = path.join(this.pendingDirectory, randomUUID());
    await writeFile(markerPath, files.map((file) => `${file.storageKey}\n`).join(''));
    await Promise.all(files.map((file) => syncPath(file.path)));
    await Promise.all(files.map((file) => rename(file.path, this.getPath(file.storageKey))));
    await syncPath(path.join(this.contentDirectory, shard));
    return { markerPath, files };
  }

  /** Keeps the files whose keys are in `referencedKeys`, and removes the others. */
  async resolvePendingContent(
    { markerPath, files }: PendingContent,
    referencedKeys: string[],
  ): Promise<void> {
    const keptKeys = new Set(referencedKeys);
    for (const { storageKey } of files) {
      if (!keptKeys.has(storageKey)) await this.removeFile(storageKey);
    }
    await rm(markerPath, { force: true });
  }

  /** Returns what `addFiles` stored at least `minAgeMs` ago and is still unresolved. */
  async listPendingContent(minAgeMs: number): Promise<PendingContent[]> {
    const markerPaths = await listExpiredPaths(this.pendingDirectory, minAgeMs);
    return Promise.all(
      markerPaths.map(async (markerPath) => {
        const completeLines = (await readFile(markerPath, 'utf8')).split('\n').slice(0, -1);
        return { markerPath, files: completeLines.map((storageKey) => ({ storageKey })) };
      }),
    );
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
