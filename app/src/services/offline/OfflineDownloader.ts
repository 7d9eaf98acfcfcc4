import type { FileEntry } from '@hayloft/contract/entries';
import { createStore } from 'zustand/vanilla';
import { isConnectionError } from '@/api/ApiError';
import type { OfflinePrefsStore } from '@/stores/offlinePrefsStore';
import { Emitter } from '@/utils/Emitter';
import { getUserMessage, logError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import { downloadCopy } from './downloadCopy';
import { listRevisions } from './offlineRecords';

const MAX_RUNNING_DOWNLOADS = 4;

interface RunningDownload {
  entry: FileEntry;
  controller: AbortController;
  completion: Promise<void>;
}

/** Downloads the files that the offline index has queued, while the network allows it. */
export class OfflineDownloader {
  /** The pinned entries that the user let finish their first download on mobile data. */
  readonly store = createStore<{ mobileDataIds: string[] }>(() => ({ mobileDataIds: [] }));
  private readonly runningDownloads = new Map<string, RunningDownload>();
  /** The files whose failure could not be saved. They would otherwise restart without end. */
  private readonly suspendedIds = new Set<string>();
  private readonly updates = new Emitter<null>();

  constructor(
    private readonly session: SessionCore,
    private readonly prefsStore: OfflinePrefsStore,
  ) {}

  start(): void {
    const { connection, lifetime, offlineIndex } = this.session;
    const updateDownloads = (): void => this.updateDownloads();
    lifetime.signal.addEventListener('abort', updateDownloads);
    lifetime.addCleanup(() =>
      Promise.all([...this.runningDownloads.values()].map((download) => download.completion)),
    );
    lifetime.addCleanup(offlineIndex.changes.subscribe(updateDownloads));
    lifetime.addCleanup(connection.store.subscribe(updateDownloads));
    lifetime.addCleanup(this.prefsStore.subscribe(updateDownloads));
    lifetime.addCleanup(this.store.subscribe(updateDownloads));
    this.updateDownloads();
  }

  listRunningIds(): string[] {
    return [...this.runningDownloads.keys()];
  }

  isNetworkAllowed(entryId: string): boolean {
    const { offlineIndex } = this.session;
    const { mobileDataIds } = this.store.getState();
    return (
      this.isNetworkUnrestricted() ||
      (mobileDataIds.length > 0 &&
        offlineIndex.tree.listPath(entryId).some(({ entry }) => mobileDataIds.includes(entry.id)))
    );
  }

  allowMobileDataOnce(pinnedIds: string[]): void {
    this.store.setState(({ mobileDataIds }) => ({
      mobileDataIds: [...mobileDataIds, ...pinnedIds],
    }));
  }

  /** Queues the failed downloads and the postponed previews again. */
  async retryDownloads(): Promise<void> {
    const { offlineIndex } = this.session;
    await offlineIndex.waitUntilLoaded();
    this.suspendedIds.clear();
    await offlineIndex.updateRecords(offlineIndex.tree.records.keys(), (record, entryId) => {
      if (record?.error) return { ...record, error: null };
      if (record?.copy?.preview !== 'postponed' || !this.isNetworkAllowed(entryId)) return record;
      return { ...record, copy: { ...record.copy, preview: 'pending' } };
    });
    this.updateDownloads();
  }

  /** Resolves when no download can make progress, or when `signal` aborts. */
  waitUntilIdle(signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const resolveIfIdle = (): void => {
        const isBusy = this.runningDownloads.size > 0 && this.session.connection.isOnline;
        if (isBusy && !signal?.aborted) return;
        unsubscribe();
        signal?.removeEventListener('abort', resolveIfIdle);
        resolve();
      };
      const unsubscribe = this.updates.subscribe(resolveIfIdle);
      signal?.addEventListener('abort', resolveIfIdle);
      resolveIfIdle();
    });
  }

  private updateDownloads(): void {
    const { connection, offlineIndex } = this.session;
    for (const { entry, controller } of this.runningDownloads.values()) {
      if (!this.canRun(entry)) controller.abort();
    }
    // Without this check, each change on mobile data would visit the whole queue.
    const canStartAny =
      connection.isOnline &&
      (this.isNetworkUnrestricted() || this.store.getState().mobileDataIds.length > 0);
    for (const entryId of offlineIndex.tree.queuedIds) {
      if (this.runningDownloads.size >= MAX_RUNNING_DOWNLOADS || !canStartAny) break;
      const entry = offlineIndex.getRecord(entryId)?.entry;
      if (entry && !this.runningDownloads.has(entryId) && this.canRun(entry))
        this.startDownload(entry);
    }
    if (this.runningDownloads.size === 0) this.endFinishedAllowances();
    this.updates.emitEvent(null);
  }

  private isNetworkUnrestricted(): boolean {
    const { networkType } = this.session.connection.store.getState();
    return networkType === 'wifi' || this.prefsStore.getState().allowsMobileData;
  }

  private canRun({ id, revision }: FileEntry): boolean {
    const { lifetime, offlineIndex } = this.session;
    return (
      !lifetime.signal.aborted &&
      !this.suspendedIds.has(id) &&
      offlineIndex.getRecord(id)?.entry.revision === revision &&
      this.isNetworkAllowed(id)
    );
  }

  private startDownload(entry: FileEntry): void {
    const controller = new AbortController();
    const completion = this.runDownload(entry, controller.signal)
      .catch((error: unknown) => {
        this.suspendedIds.add(entry.id);
        logError(error);
      })
      .finally(() => {
        this.runningDownloads.delete(entry.id);
        this.updateDownloads();
      });
    this.runningDownloads.set(entry.id, { entry, controller, completion });
  }

  private async runDownload(entry: FileEntry, signal: AbortSignal): Promise<void> {
    const { connection, offlineIndex } = this.session;
    try {
      await downloadCopy(this.session, entry, signal);
    } catch (error) {
      const isInterrupted = signal.aborted || (isConnectionError(error) && !connection.isOnline);
      if (!isInterrupted)
        await offlineIndex.updateRecords(
          [entry.id],
          (record) => record && { ...record, error: getUserMessage(error) },
        );
    }
    // The index can have deleted the revision's directory before this download last wrote to it.
    if (entry.revision && !listRevisions(offlineIndex.getRecord(entry.id)).includes(entry.revision))
      await offlineIndex.directory.deleteRevision(entry.revision);
  }

  private endFinishedAllowances(): void {
    const { offlineIndex } = this.session;
    const { mobileDataIds } = this.store.getState();
    const unfinishedIds = offlineIndex
      .listRecords(mobileDataIds)
      .filter((record) => !offlineIndex.tree.isComplete(record))
      .map(({ entry }) => entry.id);
    if (unfinishedIds.length < mobileDataIds.length)
      this.store.setState({ mobileDataIds: unfinishedIds });
  }
}
