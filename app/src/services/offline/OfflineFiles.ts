import type { FileEntry } from '@hayloft/contract/entries';
import type { OfflineRecord } from '@/database/offlineRepository';
import type { RemoteContent } from '@/database/transferRepository';
import type { OfflinePrefsStore } from '@/stores/offlinePrefsStore';
import { logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import { AutomaticRunner } from '../AutomaticRunner';
import type { SessionCore } from '../createSessionCore';
import { subscribeToRunTriggers } from '../runTriggers';
import { OfflineDownloader } from './OfflineDownloader';
import { createRecord } from './offlineRecords';
import { OfflineRefresh } from './OfflineRefresh';

/** Collects a burst of changes into one refresh, and outlasts the Undo of a deletion. */
const REFRESH_DELAY_MS = 10_000;

/** Makes files and folders available offline, and keeps their copies current. */
export class OfflineFiles {
  readonly downloader: OfflineDownloader;
  private readonly runner: AutomaticRunner;
  private readonly refreshTimer: Timer;

  constructor(
    private readonly session: SessionCore,
    readonly prefsStore: OfflinePrefsStore,
  ) {
    this.refreshTimer = new Timer(session.platform.clock);
    this.downloader = new OfflineDownloader(session, prefsStore);
    this.runner = new AutomaticRunner(session, async (signal) => {
      await session.offlineIndex.waitUntilLoaded();
      if (session.connection.isOnline)
        await new OfflineRefresh(session, this.downloader, signal).refreshIndex();
    });
  }

  start(): void {
    const { backgroundWork, catalog, lifetime, remoteChanges } = this.session;
    this.downloader.start();
    this.runner.start();
    backgroundWork.addJob((signal) => this.updateCopies(signal));

    const retryDownloads = (): void => void this.downloader.retryDownloads().catch(logError);
    subscribeToRunTriggers(this.session, retryDownloads);
    retryDownloads();

    lifetime.addCleanup(() => this.refreshTimer.cancelCallback());
    lifetime.addCleanup(remoteChanges.subscribe(() => this.scheduleRefresh()));
    lifetime.addCleanup(this.prefsStore.subscribe(() => this.runner.requestRun()));
    lifetime.addCleanup(catalog.onChange(() => this.scheduleRefresh()));
  }

  /** Resolves once the choice is saved. The downloads follow. */
  async pinEntries(entries: FileEntry[]): Promise<void> {
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    await this.session.offlineIndex.updateRecords(entriesById.keys(), (record, entryId) => ({
      ...(record ?? createRecord(entriesById.get(entryId) as FileEntry)),
      isPinned: true,
    }));
    this.runner.requestRun();
  }

  /** Returns the pinned records that must be unpinned to delete the copies of `entryIds`. */
  listIncludingPins(entryIds: string[]): OfflineRecord[] {
    const { offlineIndex } = this.session;
    const records = offlineIndex
      .listRecords(entryIds)
      .flatMap((record) =>
        record.isUnknownToServer ? record : offlineIndex.tree.listPath(record.entry.id),
      );
    return [...new Set(records)].filter((record) => record.isPinned);
  }

  /** Deletes the copies of `entryIds` and their descendants, unless another pin includes them. */
  async unpinEntries(entryIds: string[]): Promise<void> {
    const { offlineIndex } = this.session;
    const { tree } = offlineIndex;
    await offlineIndex.waitUntilLoaded();

    // An offline folder above a discarded copy is listed again, to get the server's version.
    const unknownRecords = offlineIndex
      .listRecords(entryIds)
      .filter((record) => record.isUnknownToServer);
    await offlineIndex.updateRecords(
      unknownRecords.flatMap(({ entry }) => tree.listPath(entry.id)).map(({ entry }) => entry.id),
      (record) => (record?.entry.isFolder ? { ...record, listedTreeVersion: null } : undefined),
    );

    await offlineIndex.updateRecords(
      entryIds,
      (record) => record && { ...record, isPinned: false, ancestorIds: null },
    );
    const reachableIds = tree.listSubtreeIds(tree.pinnedIds);
    await offlineIndex.updateRecords(tree.listSubtreeIds(entryIds), (record, entryId) =>
      reachableIds.has(entryId) || record?.isPinned ? record : undefined,
    );
    this.runner.requestRun();
  }

  /** Retries failed downloads and compares the copies with the server. The downloads follow. */
  async refreshCopies(): Promise<void> {
    await this.downloader.retryDownloads();
    await this.runner.runUntilIdle();
  }

  /** Compares the copies with the server, and resolves when no download can make progress. */
  async updateCopies(signal?: AbortSignal): Promise<void> {
    await this.runner.runUntilIdle();
    await this.downloader.waitUntilIdle(signal);
  }

  /** Returns `content` or, while the server is unreachable, the older copy as a fallback. */
  getAvailableContent(content: RemoteContent): RemoteContent {
    const { connection, offlineIndex } = this.session;
    const record = offlineIndex.getRecord(content.fileId);
    if (connection.isOnline || !record?.copy || record.entry.revision !== content.revision)
      return content;
    const { revision, sha256, sizeBytes } = record.copy;
    return { ...content, revision, sha256, sizeBytes };
  }

  private scheduleRefresh(): void {
    this.refreshTimer.throttleCallback(REFRESH_DELAY_MS, () => this.runner.requestRun());
  }
}
