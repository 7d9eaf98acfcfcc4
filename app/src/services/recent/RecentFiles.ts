import type { FileEntry } from '@hayloft/contract/entries';
import type { Activity, Opening } from '@hayloft/contract/recent';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { fetchRecentPage, reportOpenings } from '@/api/recent';
import type { Listing } from '@/database/MetadataCache';
import { persistStore } from '@/stores/persistence';
import type { SessionCore } from '../createSessionCore';
import { getFolderListKey, type ListSource } from '../entries/listSources';

const MAX_FILE_COUNT = 200;

interface StoredActivity extends Activity {
  /** Set for a file that was opened after the last fetch, which the cached listing can lack. */
  folderId?: string | null;
}

interface RecentState {
  /** The latest activity by file id, including `unsentOpenings`. */
  activities: Record<string, StoredActivity>;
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
  readonly source: ListSource = { key: 'recent', fetchPage: () => this.fetchListing() };
  private readonly runExclusively = pLimit(1);

  constructor(private readonly options: RecentFilesOptions) {}

  async start(): Promise<void> {
    const { storage, connection, lifetime } = this.options;
    await persistStore(this.store, storage, 'recentActivities');
    lifetime.addCleanup(connection.onReconnect(() => void this.trySendOpenings()));
  }

  /** Returns the last known server state of the files, latest activity first. */
  getFiles(): FileEntry[] {
    const { activities } = this.store.getState();
    return sortActivities(activities).flatMap(([id]) => this.options.catalog.getEntry(id) ?? []);
  }

  /** Takes effect at once, and tells the server when it can be reached. */
  async recordOpening(fileId: string): Promise<void> {
    const { platform, catalog } = this.options;
    const { activities, unsentOpenings } = this.store.getState();
    const openedAt = new Date(platform.clock.getTime()).toISOString();
    const folderId = catalog.getEntry(fileId)?.parentId;
    const otherOpenings = unsentOpenings.filter((opening) => opening.fileId !== fileId);
    this.store.setState({
      activities: Object.fromEntries(
        sortActivities({
          ...activities,
          [fileId]: { activity: 'opened', occurredAt: openedAt, folderId },
        }).slice(0, MAX_FILE_COUNT),
      ),
      unsentOpenings: [...otherOpenings, { fileId, openedAt }].slice(-MAX_FILE_COUNT),
    });
    await this.trySendOpenings();
  }

  private async fetchListing(): Promise<Listing> {
    if (!this.options.connection.isOnline) await this.loadOpenedFiles();
    return this.runExclusively(async () => {
      await this.sendOpenings();
      const page = await fetchRecentPage(this.options.api, { limit: MAX_FILE_COUNT });
      const entries: FileEntry[] = [];
      const activities: RecentState['activities'] = {};
      for (const { activity, occurredAt, ...entry } of page.entries) {
        entries.push(entry);
        activities[entry.id] = { activity, occurredAt };
      }
      // A file can be opened during the request.
      const { activities: localActivities, unsentOpenings } = this.store.getState();
      for (const { fileId } of unsentOpenings) {
        const activity = localActivities[fileId];
        if (activity) activities[fileId] = activity;
      }
      this.store.setState({ activities });
      return { entries, nextCursor: null };
    });
  }

  private async loadOpenedFiles(): Promise<void> {
    for (const { folderId } of Object.values(this.store.getState().activities)) {
      if (folderId) await this.options.catalog.loadCachedListing(getFolderListKey(folderId));
    }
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

/** Returns pairs of file id and activity, latest first. Timestamps in UTC compare as text. */
function sortActivities(activities: RecentState['activities']): [string, StoredActivity][] {
  return Object.entries(activities).sort(([, left], [, right]) => {
    if (left.occurredAt === right.occurredAt) return 0;
    return left.occurredAt > right.occurredAt ? -1 : 1;
  });
}
