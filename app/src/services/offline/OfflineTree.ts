import type { OfflineRecord } from '@/database/offlineRepository';
import {
  addTotals,
  EMPTY_TOTALS,
  getFileTotals,
  needsDownload,
  type OfflineTotals,
} from './offlineRecords';

interface FolderContents {
  fileIds: Set<string>;
  folderIds: Set<string>;
  /** The sum over `fileIds`. */
  totals: OfflineTotals;
}

/** The offline records in memory, indexed so that an update costs the same at any size. */
export class OfflineTree {
  readonly records = new Map<string, OfflineRecord>();
  readonly pinnedIds = new Set<string>();
  /** The files that need a download and have not failed, oldest first. */
  readonly queuedIds = new Set<string>();
  totals = EMPTY_TOTALS;
  private readonly contentsByFolderId = new Map<string, FolderContents>();

  putRecord(record: OfflineRecord): void {
    const { id, parentId, isFolder } = record.entry;
    this.removeFromIndexes(id);
    this.records.set(id, record);
    if (record.isPinned) this.pinnedIds.add(id);
    if (needsDownload(record) && !record.error) this.queuedIds.add(id);
    if (parentId) this.getContents(parentId)[isFolder ? 'folderIds' : 'fileIds'].add(id);
    this.updateTotals(record, 1);
  }

  removeRecord(entryId: string): void {
    this.removeFromIndexes(entryId);
    this.records.delete(entryId);
  }

  listChildIds(folderId: string): string[] {
    const contents = this.contentsByFolderId.get(folderId);
    return contents ? [...contents.folderIds, ...contents.fileIds] : [];
  }

  /** Returns `rootIds` and the ids of all their descendants. */
  listSubtreeIds(rootIds: Iterable<string>): Set<string> {
    const entryIds = new Set(rootIds);
    for (const entryId of entryIds) {
      for (const childId of this.listChildIds(entryId)) entryIds.add(childId);
    }
    return entryIds;
  }

  /** Returns the record of `entryId` and those of the offline folders above it, innermost first. */
  listPath(entryId: string): OfflineRecord[] {
    const path: OfflineRecord[] = [];
    let record = this.records.get(entryId);
    // A parent and a child that were swapped form a cycle until a refresh has updated both.
    while (record && !path.includes(record)) {
      path.push(record);
      record = this.records.get(record.entry.parentId ?? '');
    }
    return path;
  }

  getSubtreeTotals(record: OfflineRecord): OfflineTotals {
    if (!record.entry.isFolder) return getFileTotals(record);
    let totals = EMPTY_TOTALS;
    const folderIds = new Set([record.entry.id]);
    for (const folderId of folderIds) {
      const contents = this.getContents(folderId);
      totals = addTotals(totals, contents.totals);
      for (const childId of contents.folderIds) folderIds.add(childId);
    }
    return totals;
  }

  /** True when every file of `record` is known and has a current copy. */
  isComplete(record: OfflineRecord): boolean {
    if (record.entry.isFolder && record.listedTreeVersion === null) return false;
    return this.getSubtreeTotals(record).pendingCount === 0;
  }

  private removeFromIndexes(entryId: string): void {
    const record = this.records.get(entryId);
    if (!record) return;
    const { parentId, isFolder } = record.entry;
    this.pinnedIds.delete(entryId);
    this.queuedIds.delete(entryId);
    if (parentId) this.getContents(parentId)[isFolder ? 'folderIds' : 'fileIds'].delete(entryId);
    this.updateTotals(record, -1);
  }

  private updateTotals(record: OfflineRecord, sign: 1 | -1): void {
    const { parentId, isFolder } = record.entry;
    if (isFolder) return;
    const fileTotals = getFileTotals(record);
    this.totals = addTotals(this.totals, fileTotals, sign);
    if (!parentId) return;
    const contents = this.getContents(parentId);
    contents.totals = addTotals(contents.totals, fileTotals, sign);
  }

  private getContents(folderId: string): FolderContents {
    const contents = this.contentsByFolderId.get(folderId) ?? {
      fileIds: new Set(),
      folderIds: new Set(),
      totals: EMPTY_TOTALS,
    };
    this.contentsByFolderId.set(folderId, contents);
    return contents;
  }
}
