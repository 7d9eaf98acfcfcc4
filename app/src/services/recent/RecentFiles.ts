import type { FileEntry } from '@hayloft/contract/entries';
import type { Activity, Opening } from '@hayloft/contract/recent';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { fetchRecentPage, reportOpenings } from '@/api/recent';
import type { Listing } from '@/database/MetadataCache';
import { persistStore } from '@/stores/persistence';
import type { SessionCore } from '../createSessionCore';
import type { ListSource } from '../entries/listSources';

const LIST_KEY = 'recent';
const MAX_FILE_COUNT = 200;

interface RecentState {
  /** The latest activity by file id, including `unsentOpenings`. */
  activities: Record<string, Activity>;
  unsentOpenings: Opening[];
}

type RecentFilesOptions = Pick<
  SessionCore,
  'platform' | 'api' | 'storage' | 'catalog' | 'connection' | 'lifetime'
>;

/**
 * The files that the user last opened, uploaded or changed. Openings bypass the write queue,
 * because the user is not told about one that is waiting or has failed.
 */
export class RecentFiles {
  readonly store = createStore<RecentState>(() => ({ activities: {}, unsentOpenings: [] }));
  readonly source: ListSource = { key: LIST_KEY, fetchPage: () => this.fetchListing() };
  private readonly runExclusively = pLimit(1);

  constructor(private readonly options: RecentFilesOptions) {}

  async start(): Promise<void> {
    const { storage, connection, lifetime } = this.options;
    await persistStore(this.store, storage, 'recentActivities');
    lifetime.addCleanup(connection.onReconnect(() => void this.trySendOpenings()));
  }

  /** Moves the file to the top of the cached list, and tells the server when it can be reached. */
  async recordOpening(fileId: string): Promise<void> {
    const { platform, catalog } = this.options;
    const opening = { fileId, openedAt: new Date(platform.clock.getTime()).toISOString() };
    this.store.setState(({ activities, unsentOpenings }) => ({
      activities: { ...activities, ...toActivities([opening]) },
      unsentOpenings: [...unsentOpenings.filter((other) => other.fileId !== fileId), opening].slice(
        -MAX_FILE_COUNT,
      ),
    }));

    await catalog.loadCachedListing(LIST_KEY);
    const listing = catalog.getListing(LIST_KEY);
    const file = catalog.getEntry(fileId);
    if (listing && file) {
      const entries = [file, ...listing.entries.filter(({ id }) => id !== fileId)];
      catalog.setListing(LIST_KEY, { entries: entries.slice(0, MAX_FILE_COUNT), nextCursor: null });
    }
    await this.trySendOpenings();
  }

  private fetchListing(): Promise<Listing> {
    return this.runExclusively(async () => {
      await this.sendOpenings();
      const page = await fetchRecentPage(this.options.api, { limit: MAX_FILE_COUNT });
      const entries: FileEntry[] = [];
      const activities: RecentState['activities'] = {};
      for (const { activity, occurredAt, ...entry } of page.entries) {
        entries.push(entry);
        activities[entry.id] = { activity, occurredAt };
      }
      this.store.setState(({ unsentOpenings }) => ({
        activities: { ...activities, ...toActivities(unsentOpenings) },
      }));
      return { entries, nextCursor: null };
    });
  }

  /** After a failure, the openings stay in the store for the next attempt. */
  private async trySendOpenings(): Promise<void> {
    if (!this.options.connection.isOnline) return;
    await Promise.allSettled([this.runExclusively(() => this.sendOpenings())]);
  }

  private async sendOpenings(): Promise<void> {
    const openings = this.store.getState().unsentOpenings;
    if (openings.length === 0) return;
    await reportOpenings(this.options.api, openings);
    this.store.setState(({ unsentOpenings }) => ({
      unsentOpenings: unsentOpenings.filter((opening) => !openings.includes(opening)),
    }));
  }
}

function toActivities(openings: Opening[]): RecentState['activities'] {
  return Object.fromEntries(
    openings.map(({ fileId, openedAt }) => [fileId, { activity: 'opened', occurredAt: openedAt }]),
  );
}
