import { statSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { LimitFunction } from 'p-limit';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import type { FileContent } from '../versions/contentService';
import {
  markDirectoryInUse,
  recordRendition,
  requireSpaceForRendering,
  trimCache,
} from './cacheLimit';

/** Increase this when the format of a cached file changes. */
const CACHE_VERSION = 1;
const FAILURE_RETENTION_MS = 10 * 60_000;

export type RenderInput = Omit<FileContent, 'revision'>;

/** A file or a directory that is derived from one content version. */
export interface Rendition {
  fileName: string;
  queue: LimitFunction;
  render(outputPath: string): Promise<unknown>;
}

const runningRenders = new Map<string, Promise<string>>();
/** Scrolling past a damaged file would otherwise start a program each time. */
const recentFailures = new LRUCache<string, RequestError>({
  max: 10_000,
  ttl: FAILURE_RETENTION_MS,
});

export function findRenditionPath(
  context: ServerContext,
  input: RenderInput,
  fileName: string,
): string | undefined {
  const cachePath = getCachePath(context, input, fileName);
  markDirectoryInUse(path.dirname(cachePath));
  return isCached(cachePath) ? cachePath : undefined;
}

/**
 * Returns the path of the cached rendition, and renders it first if necessary. Requests share a
 * render only once it runs, so none waits for a duplicate in a slower queue.
 */
export async function getRenditionPath(
  context: ServerContext,
  input: RenderInput,
  rendition: Rendition,
): Promise<string> {
  const cachePath = getCachePath(context, input, rendition.fileName);
  function startRender(): Promise<string> {
    const render = renderIntoCache(context, rendition, cachePath);
    runningRenders.set(cachePath, render);
    return render.finally(() => runningRenders.delete(cachePath));
  }
  return findResult(cachePath) ?? rendition.queue(() => findResult(cachePath) ?? startRender());
}

/** For JSON that the server wrote itself, so it is not validated. */
export async function readCachedJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** The path includes the MIME type, because a rename can change how the content is rendered. */
function getCachePath(
  { contentStore }: ServerContext,
  input: RenderInput,
  fileName: string,
): string {
  const prefix = `v${CACHE_VERSION}-${input.mime.replace('/', '-')}`;
  return path.join(contentStore.getDerivedDirectory(input.storageKey), `${prefix}-${fileName}`);
}

/** Cached files are not synced, so a power failure can leave one empty. */
function isCached(cachePath: string): boolean {
  return Boolean(statSync(cachePath, { throwIfNoEntry: false })?.size);
}

function findResult(cachePath: string): string | Promise<string> | undefined {
  const failure = recentFailures.get(cachePath);
  if (failure) throw failure;
  markDirectoryInUse(path.dirname(cachePath));
  return isCached(cachePath) ? cachePath : runningRenders.get(cachePath);
}

async function renderIntoCache(
  context: ServerContext,
  rendition: Rendition,
  cachePath: string,
): Promise<string> {
  const { contentStore, logger, shutdown } = context;
  shutdown.signal.throwIfAborted();
  await requireSpaceForRendering(context);
  const temporaryPath = contentStore.createTemporaryPath();
  try {
    await rendition.render(temporaryPath);
    await mkdir(path.dirname(cachePath), { recursive: true });
    await rename(temporaryPath, cachePath);
  } catch (error) {
    if (error instanceof RequestError && error.code !== 'unavailable')
      recentFailures.set(cachePath, error);
    await rm(temporaryPath, { recursive: true, force: true });
    throw error;
  }
  await recordRendition(context, cachePath);
  trimCache(context).catch((error: unknown) =>
    logger.warn({ err: error }, 'Trimming the cache failed'),
  );
  return cachePath;
}
