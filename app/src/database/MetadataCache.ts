import type { FileEntry, PathSegment } from '@hayloft/contract/entries';
import type { SortOrder } from '@hayloft/contract/sorting';
import pLimit from 'p-limit';
import { splitIntoChunks } from '@/utils/arrays';
import type { JsonStorage } from './JsonStorage';

/** Keeps a value far below Android's limit of 2 MB, and its parsing within one frame. */
const ENTRIES_PER_CHUNK = 500;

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

type ListingHeader = Omit<CachedListing, 'entries'> & { chunkKeys: string[]; slot: number };

/** Persists listings by list key, as a header and chunks of entries. */
export class MetadataCache {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly storage: JsonStorage) {}

  readListing(listKey: string): Promise<CachedListing | null> {
    return this.runExclusively(async () => {
      const header = await this.storage.getValue<ListingHeader>(getHeaderKey(listKey));
      if (!header) return null;

      const { chunkKeys, slot: _slot, ...listing } = header;
      const entries: FileEntry[] = [];
      for (const chunkKey of chunkKeys) {
        const chunk = await this.storage.getValue<FileEntry[]>(chunkKey);
        if (!chunk) return null;
        entries.push(...chunk);
      }
      return { ...listing, entries };
    });
  }

  /** Alternates between two slots and writes the header last, so a crash keeps the old listing. */
  writeListing(listKey: string, { entries, ...listing }: CachedListing): Promise<void> {
    return this.runExclusively(async () => {
      const previousHeader = await this.storage.getValue<ListingHeader>(getHeaderKey(listKey));
      const slot = previousHeader?.slot === 0 ? 1 : 0;

      const chunkKeys: string[] = [];
      for (const [index, chunk] of splitIntoChunks(entries, ENTRIES_PER_CHUNK).entries()) {
        const chunkKey = `cache/chunks/${listKey}/${slot}/${index}`;
        await this.storage.setValue(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      await this.storage.setValue(getHeaderKey(listKey), { ...listing, chunkKeys, slot });
      await this.storage.removeValues(previousHeader?.chunkKeys ?? []);
    });
  }

  removeListing(listKey: string): Promise<void> {
    return this.runExclusively(async () => {
      const header = await this.storage.getValue<ListingHeader>(getHeaderKey(listKey));
      if (header) await this.storage.removeValues([getHeaderKey(listKey), ...header.chunkKeys]);
    });
  }
}

function getHeaderKey(listKey: string): string {
  return `cache/headers/${listKey}`;
}
