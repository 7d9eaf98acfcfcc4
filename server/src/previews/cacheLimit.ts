import { readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { MIB } from '@hayloft/contract/limits';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { hasErrorCode, RequestError } from '../errors';

/** The cache may take this fraction of the space that would be free without it. */
const MAX_CACHE_FRACTION = 0.1;
/** Eviction continues to this fraction of the limit, so that the next scan is not due at once. */
const EVICTION_TARGET_FRACTION = 0.8;
const MIN_FREE_BYTES = 512 * MIB;
const SHARD_NAME = /^[\da-f]{2}$/;

interface DiskUsage {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** By cache directory: the result of the last scan, plus the renditions recorded since. */
const estimatedSizes = new Map<string, number>();
/** A request may be about to read these, so they are not evicted. */
const directoriesInUse = new LRUCache<string, true>({ max: 1000, ttl: 10 * 60_000 });
const trimQueue = pLimit(1);

export function markDirectoryInUse(derivedDirectory: string): void {
  directoriesInUse.set(derivedDirectory, true);
}

export async function requireSpaceForRendering({ contentStore }: ServerContext): Promise<void> {
  if ((await contentStore.getDiskSpace()).freeBytes < MIN_FREE_BYTES)
    throw new RequestError(
      'storage_full',
      "The server doesn't have enough free space for previews",
    );
}

export async function recordRendition(context: ServerContext, cachePath: string): Promise<void> {
  const { sizeBytes } = await measureDiskUsage(cachePath);
  estimatedSizes.set(context.contentStore.cacheDirectory, getEstimatedSize(context) + sizeBytes);
}

/** Evicts the oldest renditions. It scans the cache only when the estimate exceeds the limit. */
export function trimCache(context: ServerContext): Promise<void> {
  const { contentStore } = context;
  return trimQueue(async () => {
    const { freeBytes } = await contentStore.getDiskSpace();
    const getLimit = (cacheBytes: number): number => (freeBytes + cacheBytes) * MAX_CACHE_FRACTION;
    if (getEstimatedSize(context) < getLimit(getEstimatedSize(context))) return;

    const directories = await scanDerivedDirectories(context);
    let cacheBytes = directories.reduce((byteCount, { sizeBytes }) => byteCount + sizeBytes, 0);
    const targetBytes = getLimit(cacheBytes) * EVICTION_TARGET_FRACTION;
    directories.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs);
    for (const directory of directories) {
      if (cacheBytes <= targetBytes) break;
      if (directoriesInUse.has(directory.path)) continue;
      await evictDirectory(context, directory.path);
      cacheBytes -= directory.sizeBytes;
    }
    estimatedSizes.set(contentStore.cacheDirectory, cacheBytes);
  });
}

/** Infinite until the first scan. */
function getEstimatedSize({ contentStore }: ServerContext): number {
  return estimatedSizes.get(contentStore.cacheDirectory) ?? Infinity;
}

/** The rename is atomic, so an interrupted eviction leaves no incomplete rendition in the cache. */
async function evictDirectory({ contentStore }: ServerContext, directory: string): Promise<void> {
  const temporaryPath = contentStore.createTemporaryPath();
  await rename(directory, temporaryPath).catch(ignoreMissingPath);
  await rm(temporaryPath, { recursive: true, force: true });
}

async function scanDerivedDirectories({
  contentStore: { cacheDirectory },
  shutdown,
}: ServerContext): Promise<DiskUsage[]> {
  const directories: DiskUsage[] = [];
  for (const shardPath of await listPaths(cacheDirectory)) {
    if (!SHARD_NAME.test(path.basename(shardPath))) continue;
    for (const directory of await listPaths(shardPath)) {
      shutdown.signal.throwIfAborted();
      directories.push(await measureDiskUsage(directory));
    }
  }
  return directories;
}

async function measureDiskUsage(itemPath: string): Promise<DiskUsage> {
  const stats = await stat(itemPath).catch(ignoreMissingPath);
  let sizeBytes = stats?.size ?? 0;
  for (const childPath of stats?.isDirectory() ? await listPaths(itemPath) : [])
    sizeBytes += (await measureDiskUsage(childPath)).sizeBytes;
  return { path: itemPath, sizeBytes, modifiedAtMs: stats?.mtimeMs ?? 0 };
}

async function listPaths(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch(ignoreMissingPath);
  return names?.map((name) => path.join(directory, name)) ?? [];
}

/** A purge or the administrator can remove any part of the cache at any time. */
function ignoreMissingPath(error: unknown): undefined {
  if (!hasErrorCode(error, 'ENOENT')) throw error;
}
