import { MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/ApiClient';
import type { Listing } from '@/database/MetadataCache';
import type { Clock } from '@/platform/clock';
import type { EntryChange } from '@/stores/entryChanges';
import { hasErrorCode } from '@/utils/errors';
import type { WriteQueue } from '../writes/WriteQueue';
import { appendPage } from './appendPage';
import type { EntryCatalog } from './EntryCatalog';
import { isSameOrder, parseFolderListKey, type ListSource } from './listSources';

const FIRST_PAGE_SIZE = 100;
const NEXT_PAGE_SIZE = 500;
/** Bounds the age of labels and shared marks, which another device can set without a new `treeVersion`. */
const MAX_SNAPSHOT_AGE_MS = 5 * 60_000;

export interface LoadStatus {
  isLoading: boolean;
  error: unknown;
}

/** A folder as it was when its listing was last fetched from the first page. */
interface FolderSnapshot {
  fingerprint: string;
  timeMs: number;
}

/** Loads lists from the server into the catalog. Its methods report a failure in `statusStore`. */
export class ListLoader {
  /** Keyed by list key. */
  readonly statusStore = createStore<Record<string, LoadStatus>>(() => ({}));
  private readonly latestRequests = new Map<string, Promise<Listing>>();
  private readonly latestChecks = new Map<string, Promise<boolean>>();
  private readonly snapshots = new Map<string, FolderSnapshot>();

  constructor(
    private readonly api: ApiClient,
    private readonly catalog: EntryCatalog,
    private readonly writeQueue: Pick<WriteQueue, 'isCreationPending'>,
    private readonly clock: Clock,
  ) {}

  /** `revalidateList`, unless one small request shows that a folder of several pages is unchanged. */
  async revalidateIfChanged(source: ListSource): Promise<void> {
    // `revalidateList` reports a failure.
    const check = this.isFolderUnchanged(source).catch(() => false);
    this.latestChecks.set(source.key, check);
    const isUnchanged = await check;
    // A later call can be for another order.
    if (this.latestChecks.get(source.key) !== check) return;
    this.latestChecks.delete(source.key);
    if (!isUnchanged) await this.revalidateList(source);
  }

  /** Shows the cached listing, then fetches as many entries as it has. Returns null on failure. */
  async revalidateList(source: ListSource): Promise<Listing | null> {
    const previousListing = await this.getCurrentListing(source);
    // A complete listing stays complete in another order, because it can lead to an offline file.
    const wasComplete = this.catalog.isListingComplete(source.key);
    return this.runLoad(source, 'replace', async () => {
      const firstPage = await source.fetchPage(this.api, { limit: FIRST_PAGE_SIZE });
      const entryCount = wasComplete ? Infinity : (previousListing?.entries.length ?? 0);
      return this.fetchRemainingPages(source, firstPage, entryCount);
    });
  }

  async loadNextPage(source: ListSource): Promise<void> {
    const listing = await this.getCurrentListing(source);
    if (!listing?.nextCursor || this.latestRequests.has(source.key)) return;
    await this.runLoad(source, 'append', () =>
      this.fetchRemainingPages(source, listing, listing.entries.length + NEXT_PAGE_SIZE),
    );
  }

  /** Fetches the whole list from its first page. Returns null on failure. */
  loadAllPages(source: ListSource): Promise<Listing | null> {
    return this.runLoad(source, 'replace', async () =>
      this.fetchRemainingPages(
        source,
        await source.fetchPage(this.api, { limit: MAX_PAGE_SIZE }),
        Infinity,
      ),
    );
  }

  private async isFolderUnchanged(source: ListSource): Promise<boolean> {
    const snapshot = this.snapshots.get(source.key);
    if (!snapshot || this.clock.getTime() - snapshot.timeMs > MAX_SNAPSHOT_AGE_MS) return false;
    const listing = await this.getCurrentListing(source);
    if (!listing || listing.entries.length <= FIRST_PAGE_SIZE) return false;
    return getFingerprint(await source.fetchPage(this.api, { limit: 1 })) === snapshot.fingerprint;
  }

  /** Returns the loaded listing, if its order and so its cursor fit `source`. */
  private async getCurrentListing(source: ListSource): Promise<Listing | null> {
    if (!source.isTransient) await this.catalog.loadCachedListing(source.key);
    const listing = this.catalog.getListing(source.key);
    return listing && isSameOrder(listing.order, source.order) ? listing : null;
  }

  /** Returns the loaded listing of a folder that the server lacks until a queued write is sent. */
  private getUnsentFolderListing(listKey: string): Listing | null {
    const folderId = parseFolderListKey(listKey);
    const isUnsent = folderId !== null && this.writeQueue.isCreationPending(folderId);
    return isUnsent ? this.catalog.getListing(listKey) : null;
  }

  private async fetchRemainingPages(
    source: ListSource,
    listing: Listing,
    entryCount: number,
  ): Promise<Listing> {
    const entries = [...listing.entries];
    let { nextCursor } = listing;
    while (nextCursor && entries.length < entryCount) {
      const page = await source.fetchPage(this.api, {
        cursor: nextCursor,
        limit: Math.min(entryCount - entries.length, MAX_PAGE_SIZE),
      });
      appendPage(entries, page.entries, source.order);
      nextCursor = page.nextCursor;
    }
    return { ...listing, entries, nextCursor };
  }

  private async runLoad(
    { key, isTransient }: ListSource,
    mode: 'replace' | 'append',
    fetchListing: () => Promise<Listing>,
  ): Promise<Listing | null> {
    // The response can predate a write that is confirmed meanwhile, so such writes are replayed.
    const concurrentChanges: EntryChange[] = [];
    const unsubscribe = this.catalog.onChange((change) => concurrentChanges.push(change));
    const unsentFolderListing = this.getUnsentFolderListing(key);
    const request = fetchListing().catch((error: unknown) => {
      if (unsentFolderListing && hasErrorCode(error, 'not_found')) return unsentFolderListing;
      throw error;
    });
    this.latestRequests.set(key, request);
    this.statusStore.setState({ [key]: { isLoading: true, error: null } });

    const [result] = await Promise.allSettled([request]);
    unsubscribe();
    const listing = result.status === 'fulfilled' ? result.value : null;
    const error: unknown = result.status === 'rejected' ? result.reason : null;
    const isLatest = this.latestRequests.get(key) === request;
    if (listing && this.shouldStore(key, listing, isLatest)) {
      this.catalog.setListing(key, listing, isTransient);
      if (mode === 'replace' && listing.folder)
        this.snapshots.set(key, {
          fingerprint: getFingerprint(listing),
          timeMs: this.clock.getTime(),
        });
      for (const change of concurrentChanges) this.catalog.updateStore(change);
    }
    if (error || !isLatest) this.snapshots.delete(key);
    if (!isLatest) return listing;

    this.latestRequests.delete(key);
    this.statusStore.setState({ [key]: { isLoading: false, error } });
    if (hasErrorCode(error, 'not_found')) await this.catalog.removeListing(key);
    return listing;
  }

  /** A complete listing has priority over a later partial one, because offline folders need it. */
  private shouldStore(listKey: string, listing: Listing, isLatest: boolean): boolean {
    const isComplete = listing.nextCursor === null;
    return isComplete === this.catalog.isListingComplete(listKey) ? isLatest : isComplete;
  }
}

/** Covers the folder's `treeVersion`, its path and the user's role on it. */
function getFingerprint({ folder, ancestors }: Listing): string {
  return JSON.stringify([folder, ancestors]);
}
