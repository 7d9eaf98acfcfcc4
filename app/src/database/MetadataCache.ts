import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { Comment } from '@hayloft/contract/comments';
import type { FileEntry, PathSegment } from '@hayloft/contract/entries';
import { MIB } from '@hayloft/contract/limits';
import type { SortOrder } from '@hayloft/contract/sorting';
import pLimit from 'p-limit';
import { Emitter } from '@/utils/Emitter';
import { TimeSlicer } from '@/utils/TimeSlicer';
import type { JsonStorage } from './JsonStorage';

/** Keeps a value far below Android's limit of 2 MB, and its parsing within one frame. */
const ENTRIES_PER_CHUNK = 500;
const HEADERS_PER_READ = 250;
/** About 140,000 entries. */
const MAX_SIZE_BYTES = 64 * MIB;
/** The fraction of the limit that an eviction frees, so that few writes have to read all headers. */
const EVICTION_MARGIN = 0.1;
const HEADER_PREFIX = 'cache/headers/';
const CHUNK_PREFIX = 'cache/chunks/';
/** Starts the list key of a file's comments. */
const COMMENTS_PREFIX = 'comments/';
/** Holds the number of bytes that can be added before the next eviction. */
const FREE_BYTES_KEY = 'cache/freeBytes';

/** The pages of one entry list that have been loaded. */
export interface Listing {
  entries: FileEntry[];
  /** Null when `entries` is complete. */
  nextCursor: string | null;
  /** `order`, `folder` and `ancestors` are set for the listing of a folder. */
  order?: SortOrder;
  folder?: FileEntry;
  ancestors?: PathSegment[];
}

export interface CachedListing extends Listing {
  savedAtMs: number;
}

export interface ListingHeader extends Omit<CachedListing, 'entries'> {
  listKey: string;
  chunkKeys: string[];
  slot: number;
  /** The length of the listing's JSON text. */
  sizeBytes: number;
}

/**
 * Persists listings by list key, as a header and chunks of entries. Above `maxSizeBytes` it evicts
 * the listings that were saved longest ago, but never one that `listRetainedKeys` names. A file's
 * comments are stored as a listing too, so that they share the bound.
 */
export class MetadataCache {
  /** Emits the list key after each write, removal and eviction. */
  readonly changes = new Emitter<string>();
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly storage: JsonStorage,
    private readonly listRetainedKeys: () => Promise<Set<string>>,
    private readonly maxSizeBytes = MAX_SIZE_BYTES,
  ) {}

  async readListing(listKey: string): Promise<CachedListing | null> {
    const entries: FileEntry[] = [];
    const header = await this.visitChunks(listKey, (chunk) => entries.push(...chunk));
    if (!header) return null;
    const { nextCursor, order, folder, ancestors, savedAtMs } = header;
    return { entries, nextCursor, order, folder, ancestors, savedAtMs };
  }

  /** Awaits `visitChunk` for each chunk of the listing. Returns null when it is not cached. */
  visitChunks<Item = FileEntry>(
    listKey: string,
    visitChunk: (items: Item[]) => unknown,
  ): Promise<ListingHeader | null> {
    return this.runExclusively(async () => {
      const header = await this.readHeader(listKey);
      for (const chunkKey of header?.chunkKeys ?? []) {
        const chunk = await this.storage.getValue<Item[]>(chunkKey);
        if (!chunk) return null;
        await visitChunk(chunk);
      }
      return header;
    });
  }

  /** Returns the headers of the listings of entries, the most recently saved first. */
  async listHeaders(): Promise<ListingHeader[]> {
    const headers = await this.listAllHeaders();
    return headers.filter(({ listKey }) => !listKey.startsWith(COMMENTS_PREFIX));
  }

  writeListing(listKey: string, { entries, ...listing }: CachedListing): Promise<void> {
    return this.writeItems(listKey, entries, listing);
  }

  removeListing(listKey: string): Promise<void> {
    return this.runExclusively(async () => {
      const header = await this.readHeader(listKey);
      if (header) await this.removeListings([header]);
    });
  }

  async readComments(fileId: string): Promise<Comment[] | null> {
    const comments: Comment[] = [];
    const header = await this.visitChunks<Comment>(COMMENTS_PREFIX + fileId, (chunk) =>
      comments.push(...chunk),
    );
    return header ? comments : null;
  }

  writeComments(fileId: string, comments: Comment[], savedAtMs: number): Promise<void> {
    return this.writeItems(COMMENTS_PREFIX + fileId, comments, { nextCursor: null, savedAtMs });
  }

  removeComments(fileId: string): Promise<void> {
    return this.removeListing(COMMENTS_PREFIX + fileId);
  }

  /** Returns the size of what `evictAllListings` would remove. */
  async getEvictableBytes(): Promise<number> {
    return sumSizes(await this.selectEvictable(await this.listAllHeaders()));
  }

  /** Removes every listing that is not retained, and the chunks that a crash left without a header. */
  evictAllListings(): Promise<void> {
    return this.runExclusively(async () => {
      const headers = await this.listAllHeaders();
      await this.removeListings(await this.selectEvictable(headers));
      const referencedKeys = new Set(headers.flatMap((header) => header.chunkKeys));
      const chunkKeys = await this.storage.listKeys(CHUNK_PREFIX);
      await this.storage.removeValues(chunkKeys.filter((key) => !referencedKeys.has(key)));
    });
  }

  /** Returns the headers of all listings, the most recently saved first. */
  private async listAllHeaders(): Promise<ListingHeader[]> {
    const timeSlicer = new TimeSlicer();
    const headerKeys = await this.storage.listKeys(HEADER_PREFIX);
    const headers: ListingHeader[] = [];
    for (const keys of splitIntoChunks(headerKeys, HEADERS_PER_READ)) {
      await timeSlicer.yieldIfDue();
      const values = await this.storage.getValues<ListingHeader>(keys);
      headers.push(...values.filter((header) => header !== null));
    }
    return headers.sort((left, right) => right.savedAtMs - left.savedAtMs);
  }

  /** Alternates between two slots and writes the header last, so a crash keeps the old listing. */
  private writeItems(
    listKey: string,
    items: unknown[],
    listing: Omit<CachedListing, 'entries'>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const previousHeader = await this.readHeader(listKey);
      const slot = previousHeader?.slot === 0 ? 1 : 0;

      const chunkKeys: string[] = [];
      let sizeBytes = JSON.stringify(listing).length;
      for (const [index, chunk] of splitIntoChunks(items, ENTRIES_PER_CHUNK).entries()) {
        const chunkKey = `${CHUNK_PREFIX}${listKey}/${slot}/${index}`;
        const json = JSON.stringify(chunk);
        await this.storage.setSerializedValue(chunkKey, json);
        chunkKeys.push(chunkKey);
        sizeBytes += json.length;
      }
      const header: ListingHeader = { ...listing, listKey, chunkKeys, slot, sizeBytes };
      await this.storage.setValue(HEADER_PREFIX + listKey, header);
      await this.storage.removeValues(previousHeader?.chunkKeys ?? []);
      this.changes.emitEvent(listKey);
      await this.recordGrowth(sizeBytes - (previousHeader?.sizeBytes ?? 0));
    });
  }

  /** Removals are not counted. They only make the next eviction, which measures the cache, early. */
  private async recordGrowth(addedBytes: number): Promise<void> {
    const previousFreeBytes = await this.storage.getValue<number>(FREE_BYTES_KEY);
    let freeBytes = (previousFreeBytes ?? this.maxSizeBytes) - addedBytes;
    if (freeBytes < 0) freeBytes = await this.evictOldestListings();
    await this.storage.setValue(FREE_BYTES_KEY, freeBytes);
  }

  /** Returns the free bytes: at least the margin, even if retained listings fill the cache. */
  private async evictOldestListings(): Promise<number> {
    const marginBytes = this.maxSizeBytes * EVICTION_MARGIN;
    const headers = await this.listAllHeaders();
    let freeBytes = this.maxSizeBytes - sumSizes(headers);

    const evictedHeaders: ListingHeader[] = [];
    for (const header of (await this.selectEvictable(headers)).reverse()) {
      if (freeBytes >= marginBytes) break;
      evictedHeaders.push(header);
      freeBytes += header.sizeBytes;
    }
    await this.removeListings(evictedHeaders);
    return Math.max(freeBytes, marginBytes);
  }

  private async selectEvictable(headers: ListingHeader[]): Promise<ListingHeader[]> {
    const retainedKeys = await this.listRetainedKeys();
    return headers.filter(({ listKey }) => !retainedKeys.has(listKey));
  }

  private async removeListings(headers: ListingHeader[]): Promise<void> {
    await this.storage.removeValues(
      headers.flatMap(({ listKey, chunkKeys }) => [HEADER_PREFIX + listKey, ...chunkKeys]),
    );
    for (const { listKey } of headers) this.changes.emitEvent(listKey);
  }

  private readHeader(listKey: string): Promise<ListingHeader | null> {
    return this.storage.getValue<ListingHeader>(HEADER_PREFIX + listKey);
  }
}

function sumSizes(headers: ListingHeader[]): number {
  return headers.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}
