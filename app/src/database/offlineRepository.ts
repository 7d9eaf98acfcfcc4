import type { FileEntry } from '@hayloft/contract/entries';
import type { SqlDatabase } from '@/platform/storage';

const PAGE_SIZE = 500;

/** One complete and verified version of a file on this phone. */
export interface StoredCopy {
  revision: string;
  sha256: string;
  sizeBytes: number;
  fileName: string;
  /** `postponed`: the server could not render it this time. `none`: the file has no preview. */
  preview: { fileName: string; sizeBytes: number } | 'pending' | 'postponed' | 'none';
}

/** An entry that the user made available offline (`isPinned`), or a descendant of one. */
export interface OfflineRecord {
  entry: FileEntry;
  isPinned: boolean;
  /** For a pinned entry, the folders above it, innermost first. Null until they are cached. */
  ancestorIds: string[] | null;
  /** For a folder, the `treeVersion` at which all its descendants were recorded. */
  listedTreeVersion: string | null;
  /** Can be older than `entry.revision` while the new version downloads. */
  copy: StoredCopy | null;
  /** True when the server has no record of `copy.revision`, as after a restore from a backup. */
  isUnknownToServer: boolean;
  /** Why the last download failed, in the user's words. */
  error: string | null;
}

/** A revision whose files are still to be deleted from the phone. */
export interface ObsoleteRevision {
  entryId: string;
  revision: string;
}

export interface OfflineChange {
  savedRecords: OfflineRecord[];
  removedIds: string[];
  obsoleteRevisions: ObsoleteRevision[];
}

/** Reads in pages, so that a large offline folder never blocks the JS thread. */
export async function visitOfflineRecords(
  database: SqlDatabase,
  visitPage: (records: OfflineRecord[]) => void,
): Promise<void> {
  let lastSequence: number | undefined = 0;
  while (lastSequence !== undefined) {
    const rows: { sequence: number; record: string }[] = await database.queryRows(
      'select sequence, record from offline_entries where sequence > ? order by sequence limit ?',
      [lastSequence, PAGE_SIZE],
    );
    visitPage(rows.map((row) => JSON.parse(row.record) as OfflineRecord));
    lastSequence = rows[PAGE_SIZE - 1]?.sequence;
  }
}

export function saveOfflineChange(
  database: SqlDatabase,
  { savedRecords, removedIds, obsoleteRevisions }: OfflineChange,
): Promise<void> {
  return database.runTransaction([
    {
      // SQLite needs a where clause between a select and "on conflict".
      sql: `insert into offline_entries (entry_id, record)
            select value ->> '$.entry.id', value from json_each(?) where true
            on conflict (entry_id) do update set record = excluded.record`,
      params: [JSON.stringify(savedRecords)],
    },
    {
      sql: 'delete from offline_entries where entry_id in (select value from json_each(?))',
      params: [JSON.stringify(removedIds)],
    },
    {
      sql: `insert or ignore into obsolete_offline_revisions (revision, entry_id)
            select value ->> 'revision', value ->> 'entryId' from json_each(?)`,
      params: [JSON.stringify(obsoleteRevisions)],
    },
  ]);
}

/** Returns at most one page. */
export function listObsoleteRevisions(database: SqlDatabase): Promise<ObsoleteRevision[]> {
  return database.queryRows(
    'select entry_id as entryId, revision from obsolete_offline_revisions limit ?',
    [PAGE_SIZE],
  );
}

export function deleteObsoleteRevision(database: SqlDatabase, revision: string): Promise<void> {
  return database.runStatement('delete from obsolete_offline_revisions where revision = ?', [
    revision,
  ]);
}
