import type { FileEntry } from '@hayloft/contract/entries';
import type { Listing, MetadataCache } from '@/database/MetadataCache';
import type { Clock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/device';
import { applyEntryChange, type EntryChange } from '@/stores/entryChanges';
import {
  createEntryStore,
  evictListing,
  getListing,
  putListing,
  removeListing,
} from '@/stores/entryStore';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import { ProportionalThrottle, RENDER_INTERVAL_MS_PER_ITEM } from '../ProportionalThrottle';
import { getFolderListKey } from './listSources';

const MIN_FLUSH_DELAY_MS = 500;
/** A flush rewrites whole listings, so the next one waits in proportion to what it wrote. */
const FLUSH_DELAY_MS_PER_ENTRY = 5;
const MAX_TRANSIENT_LISTINGS = 10;

/** Owns the entry store, and keeps the metadata cache consistent with it. */
export class EntryCatalog {
  readonly store = createEntryStore();
  /** One entry can be cached in several listings of different ages. The newest copy wins. */
  private readonly entryTimesMs = new Map<string, number>();
  /** In the order of their last `setListing`, oldest first. */
  private readonly transientKeys = new Set<string>();
  private readonly dirtyKeys = new Set<string>();
  private readonly changes = new Emitter<EntryChange>();
  private readonly notificationThrottle: ProportionalThrottle;
  private readonly flushTimer: Timer;
  private flushDelayMs = MIN_FLUSH_DELAY_MS;
  private lastFlush: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly cache: MetadataCache,
    private readonly clock: Clock,
  ) {
    this.flushTimer = new Timer(clock);
    this.notificationThrottle = new ProportionalThrottle(clock, RENDER_INTERVAL_MS_PER_ITEM, () =>
      this.store.setState((state) => ({ ...state })),
    );
  }

  getEntry(entryId: string): FileEntry | undefined {
    return this.store.getState().entries.get(entryId);
  }

  getListing(listKey: string): Listing | null {
    return getListing(this.store.getState(), listKey);
  }

  /** Returns the total size of those of the listings that are in memory. */
  countLoadedEntries(listKeys: Iterable<string>): number {
    const { listings } = this.store.getState();
    return [...listKeys].reduce((count, key) => count + (listings.get(key)?.index.size ?? 0), 0);
  }

  isListingComplete(listKey: string): boolean {
    return this.store.getState().listings.get(listKey)?.nextCursor === null;
  }

  /** Reads the listing from the metadata cache, unless it is in memory. */
  async loadCachedListing(listKey: string): Promise<void> {
    if (this.hasListing(listKey)) return;
    const cachedListing = await this.cache.readListing(listKey).catch(logError);
    if (!cachedListing || this.hasListing(listKey)) return;
    const { savedAtMs, ...listing } = cachedListing;
    this.mergeListing(listKey, listing, savedAtMs);
  }

  /** Stores a listing that the server has just returned. */
  setListing(listKey: string, listing: Listing, isTransient = false): void {
    this.mergeListing(listKey, listing, Infinity);
    if (isTransient) this.addTransientKey(listKey);
    this.markDirty(listKey);
  }

  async removeListing(listKey: string): Promise<void> {
    removeListing(this.store, listKey);
    await this.cache.removeListing(listKey);
  }

  /** Applies a confirmed write to all listings in memory, and to the cached folders it affects. */
  async applyChange(change: EntryChange, previousParentIds: (string | null)[] = []): Promise<void> {
    const newParentIds = change.updatedEntries?.map((entry) => entry.parentId) ?? [];
    for (const folderId of new Set([...previousParentIds, ...newParentIds])) {
      if (folderId) await this.loadCachedListing(getFolderListKey(folderId));
    }
    this.updateStore(change);
    this.changes.emitEvent(change);
  }

  /** Applies `change` to the listings in memory without notifying `onChange` listeners. */
  updateStore(change: EntryChange): void {
    for (const entry of change.updatedEntries ?? []) this.entryTimesMs.set(entry.id, Infinity);
    for (const entryId of change.removedIds ?? []) this.entryTimesMs.set(entryId, Infinity);
    const changedKeys = applyEntryChange(this.store.getState(), change);
    for (const listKey of changedKeys) this.markDirty(listKey);
    this.notificationThrottle.requestCall(this.countLoadedEntries(changedKeys));
  }

  onChange(listener: (change: EntryChange) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Resolves when every change so far is in the metadata cache. */
  async flushCache(): Promise<void> {
    this.flushTimer.cancelCallback();
    const entryCount = this.countLoadedEntries(this.dirtyKeys);
    this.flushDelayMs = Math.max(MIN_FLUSH_DELAY_MS, entryCount * FLUSH_DELAY_MS_PER_ENTRY);
    for (const listKey of this.dirtyKeys) {
      const listing = this.getListing(listKey);
      if (!listing) continue;
      this.lastFlush = this.cache
        .writeListing(listKey, { ...listing, savedAtMs: this.clock.getTime() })
        .catch(logError);
    }
    this.dirtyKeys.clear();
    await this.lastFlush;
  }

  private hasListing(listKey: string): boolean {
    return this.store.getState().listings.has(listKey);
  }

  /** `timeMs` is Infinity for data received since launch, which is newer than any cached copy. */
  private mergeListing(listKey: string, listing: Listing, timeMs: number): void {
    const isNewer = ({ id }: FileEntry): boolean => timeMs >= (this.entryTimesMs.get(id) ?? 0);
    putListing(this.store, listKey, listing, isNewer);
    const entries = listing.folder ? [listing.folder, ...listing.entries] : listing.entries;
    for (const entry of entries.filter(isNewer)) this.entryTimesMs.set(entry.id, timeMs);
  }

  /** Evicts the oldest transient listings above `MAX_TRANSIENT_LISTINGS`. */
  private addTransientKey(listKey: string): void {
    this.transientKeys.delete(listKey);
    this.transientKeys.add(listKey);
    for (const evictedKey of [...this.transientKeys].slice(0, -MAX_TRANSIENT_LISTINGS)) {
      this.transientKeys.delete(evictedKey);
      for (const entryId of evictListing(this.store, evictedKey)) this.entryTimesMs.delete(entryId);
    }
  }

  private markDirty(listKey: string): void {
    if (this.transientKeys.has(listKey)) return;
    this.dirtyKeys.add(listKey);
    this.flushTimer.throttleCallback(this.flushDelayMs, () => void this.flushCache());
  }
}
