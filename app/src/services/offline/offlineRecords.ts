import type { FileEntry } from '@hayloft/contract/entries';
import type { OfflineRecord } from '@/database/offlineRepository';

/** Sums over offline files. */
export interface OfflineTotals {
  fileCount: number;
  /** Files whose current version is not yet complete on the phone, failed ones included. */
  pendingCount: number;
  failedCount: number;
  /** The size of the current versions. */
  sizeBytes: number;
  /** The part of `sizeBytes` that belongs to pending files. */
  pendingBytes: number;
  /** The space that the copies and their previews take. */
  storedBytes: number;
}

export const EMPTY_TOTALS: OfflineTotals = {
  fileCount: 0,
  pendingCount: 0,
  failedCount: 0,
  sizeBytes: 0,
  pendingBytes: 0,
  storedBytes: 0,
};

export function createRecord(entry: FileEntry): OfflineRecord {
  return {
    entry,
    isPinned: false,
    ancestorIds: null,
    listedTreeVersion: null,
    copy: null,
    isUnknownToServer: false,
    error: null,
  };
}

export function needsDownload({ entry, copy }: OfflineRecord): boolean {
  return !entry.isFolder && (copy?.revision !== entry.revision || copy.preview === 'pending');
}

/** Returns the revisions for which `record` has a copy, or can have a partial download. */
export function listRevisions(record: OfflineRecord | null | undefined): string[] {
  return [record?.entry.revision, record?.copy?.revision].flatMap((revision) => revision ?? []);
}

export function getFileTotals(record: OfflineRecord): OfflineTotals {
  const { entry, copy, error } = record;
  const isPending = needsDownload(record);
  const previewBytes = typeof copy?.preview === 'object' ? copy.preview.sizeBytes : 0;
  return {
    fileCount: 1,
    pendingCount: isPending ? 1 : 0,
    failedCount: error ? 1 : 0,
    sizeBytes: entry.sizeBytes,
    pendingBytes: isPending ? entry.sizeBytes : 0,
    storedBytes: (copy?.sizeBytes ?? 0) + previewBytes,
  };
}

/** Returns `left + sign * right`. */
export function addTotals(
  left: OfflineTotals,
  right: OfflineTotals,
  sign: 1 | -1 = 1,
): OfflineTotals {
  const sum = { ...left };
  for (const key of Object.keys(sum) as (keyof OfflineTotals)[]) sum[key] += sign * right[key];
  return sum;
}

/**
 * Returns the record for a copy that can be the last one in existence. Its entry describes the
 * copy, so that no download replaces it, and it is pinned, so that only the user removes it.
 */
export function markUnknownToServer(record: OfflineRecord): OfflineRecord {
  if (!record.copy || record.isUnknownToServer) return record;
  const { revision, sha256, sizeBytes, preview } = record.copy;
  return {
    ...record,
    entry: { ...record.entry, revision, sha256, sizeBytes },
    copy: { ...record.copy, preview: typeof preview === 'object' ? preview : 'none' },
    isPinned: true,
    isUnknownToServer: true,
    error: null,
  };
}

/** Returns `record` itself when `entry` changes nothing that an offline copy depends on. */
export function mergeRemoteEntry(record: OfflineRecord, entry: FileEntry): OfflineRecord {
  const fields = ['parentId', 'name', 'revision', 'permission'] as const;
  if (!record.isUnknownToServer && fields.every((field) => record.entry[field] === entry[field]))
    return record;
  return { ...record, entry, isUnknownToServer: false, error: null };
}
