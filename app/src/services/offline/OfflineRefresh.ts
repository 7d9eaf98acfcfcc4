import type { FileEntry } from '@hayloft/contract/entries';
import type { RevisionStatus } from '@hayloft/contract/sync';
import pLimit from 'p-limit';
import { fetchEntries } from '@/api/entries';
import { fetchRevisionStatuses } from '@/api/sync';
import type { OfflineRecord } from '@/database/offlineRepository';
import { waitForAll } from '@/utils/async';
import type { SessionCore } from '../createSessionCore';
import { getFolderListKey } from '../entries/listSources';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import { cacheAncestorListings, cacheFolderListing } from './ancestorListings';
import type { OfflineDownloader } from './OfflineDownloader';
import { createRecord, markUnknownToServer, mergeRemoteEntry } from './offlineRecords';

const MAX_CONCURRENT_LISTINGS = 3;

/**
 * One comparison of the offline index with the server. It descends only into folders whose
 * `treeVersion` changed. A copy is replaced or removed only if the server has a record of its
 * revision, so a server that was restored from a backup never causes a loss on the phone.
 */
export class OfflineRefresh {
  private readonly limitListings = pLimit(MAX_CONCURRENT_LISTINGS);

  constructor(
    private readonly session: SessionCore,
    private readonly downloader: Pick<OfflineDownloader, 'isNetworkAllowed'>,
    private readonly signal: AbortSignal,
  ) {}

  async refreshIndex(): Promise<void> {
    const { api, offlineIndex, writeQueue } = this.session;
    const pins = offlineIndex
      .listRecords(offlineIndex.tree.pinnedIds)
      .filter(({ entry }) => !writeQueue.isCreationPending(entry.id));
    const pinnedIds = pins.map(({ entry }) => entry.id);
    const lookupIds = new Set([...pinnedIds, ...pins.flatMap((pin) => pin.ancestorIds ?? [])]);
    const remoteEntries = await fetchEntries(api, [...lookupIds]);
    const remoteEntriesById = new Map(remoteEntries.map((entry) => [entry.id, entry]));
    const pinnedEntries = pinnedIds.flatMap((entryId) => remoteEntriesById.get(entryId) ?? []);

    await this.cacheNewVersions(pinnedEntries);
    await this.recordEntries(pinnedEntries);
    const isFullyListed = await this.refreshFolders(
      pinnedEntries.filter((entry) => this.canListFolder(entry.id)),
    );
    if (!this.canContinue()) return;
    await this.removeUnreachableRecords(
      new Set(pinnedIds.filter((entryId) => !remoteEntriesById.has(entryId))),
      isFullyListed,
    );
    await cacheAncestorListings(this.session, pinnedEntries, remoteEntriesById);
  }

  /** Keeps the cached lists that show a pinned file at the revision of its copy. */
  private async cacheNewVersions(entries: FileEntry[]): Promise<void> {
    const { catalog, offlineIndex } = this.session;
    const updatedEntries = entries.filter(({ id, revision }) => {
      const record = offlineIndex.getRecord(id);
      return record && !record.isUnknownToServer && record.entry.revision !== revision;
    });
    if (updatedEntries.length === 0) return;
    await catalog.loadCachedListing(SHARED_WITH_ME_SOURCE.key);
    await catalog.applyChange({ updatedEntries });
  }

  /** Adds a record only below an offline folder, because the user can remove one at any time. */
  private async recordEntries(entries: FileEntry[]): Promise<void> {
    const { offlineIndex } = this.session;
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const getCopyStatus = await this.fetchCopyStatuses(
      offlineIndex
        .listRecords(entriesById.keys())
        .filter(({ entry }) => entry.revision !== entriesById.get(entry.id)?.revision),
    );

    await offlineIndex.updateRecords(entriesById.keys(), (record, entryId) => {
      const entry = entriesById.get(entryId) as FileEntry;
      if (!record) return offlineIndex.getRecord(entry.parentId ?? '') && createRecord(entry);
      return getCopyStatus(record) === 'unknown'
        ? markUnknownToServer(record)
        : mergeRemoteEntry(record, entry);
    });
  }

  /** Returns false when a listing failed. The next refresh repeats only the unfinished folders. */
  private async refreshFolders(entries: FileEntry[]): Promise<boolean> {
    const results = await waitForAll(
      entries.filter((entry) => entry.isFolder).map((folder) => this.refreshFolder(folder)),
    );
    return results.every(Boolean);
  }

  private async refreshFolder({ id: folderId, treeVersion }: FileEntry): Promise<boolean> {
    const { offlineIndex } = this.session;
    const record = offlineIndex.getRecord(folderId);
    if (!record || record.listedTreeVersion === treeVersion) return true;

    const listing = await this.limitListings(() =>
      this.canContinue() ? cacheFolderListing(this.session, folderId) : null,
    );
    if (!listing) return false;
    await this.recordEntries(listing.entries);
    await this.detachMissingChildren(folderId, listing.entries);
    if (!(await this.refreshFolders(listing.entries))) return false;

    await offlineIndex.updateRecords(
      [folderId],
      (folderRecord) => folderRecord && { ...folderRecord, listedTreeVersion: treeVersion },
    );
    return true;
  }

  /** A child keeps its copy until all folders are listed, because it can have moved to another one. */
  private detachMissingChildren(folderId: string, children: FileEntry[]): Promise<void> {
    const { offlineIndex } = this.session;
    const childIds = new Set(children.map((child) => child.id));
    const missingIds = offlineIndex.tree.listChildIds(folderId).filter((id) => !childIds.has(id));
    return offlineIndex.updateRecords(missingIds, (record) =>
      record?.entry.parentId === folderId
        ? { ...record, entry: { ...record.entry, parentId: null } }
        : record,
    );
  }

  /** Removes what was deleted, moved out of the offline folders, or is no longer shared. */
  private async removeUnreachableRecords(
    missingPinnedIds: Set<string>,
    isFullyListed: boolean,
  ): Promise<void> {
    const { offlineIndex, metadataCache } = this.session;
    const { tree } = offlineIndex;
    const reachableIds = tree.listSubtreeIds(
      [...tree.pinnedIds].filter((entryId) => !missingPinnedIds.has(entryId)),
    );
    const records = offlineIndex.listRecords().filter(({ entry }) => !reachableIds.has(entry.id));
    const getCopyStatus = await this.fetchCopyStatuses(records);

    await offlineIndex.updateRecords(
      records.map(({ entry }) => entry.id),
      (record) => {
        if (!record) return undefined;
        const status = getCopyStatus(record);
        if (status === 'unknown') return markUnknownToServer(record);
        // A file that still exists can have moved into the folder whose listing failed.
        const isOnServer = status === 'current' || status === 'superseded';
        return isOnServer && !isFullyListed ? record : undefined;
      },
    );
    for (const { entry } of records) {
      if (entry.isFolder) await metadataCache.removeListing(getFolderListKey(entry.id));
    }
  }

  /** Returns a function that gives the server's status of the copy of each of `records`. */
  private async fetchCopyStatuses(
    records: OfflineRecord[],
  ): Promise<(record: OfflineRecord) => RevisionStatus | undefined> {
    const revisions = records.flatMap((record) => record.copy?.revision ?? []);
    const statuses = await fetchRevisionStatuses(this.session.api, revisions);
    return ({ copy }) => (copy ? statuses.get(copy.revision) : undefined);
  }

  /** Listings use mobile data too. Only the first one, which shows the size, does not wait for Wi-Fi. */
  private canListFolder(folderId: string): boolean {
    const isListed = Boolean(this.session.offlineIndex.getRecord(folderId)?.listedTreeVersion);
    return !isListed || this.downloader.isNetworkAllowed(folderId);
  }

  private canContinue(): boolean {
    return !this.signal.aborted && this.session.connection.isOnline;
  }
}
