import type { FileEntry } from '@hayloft/contract/entries';
import type { DirectoryEntry } from '@/platform/directories';
import type { SqlDatabase } from '@/platform/storage';
import { matchSubtree } from './matchSubtree';

export interface CachedLocalEntry extends DirectoryEntry {
  /** Valid while the size and the modification time are unchanged. Null when not hashed. */
  sha256: string | null;
}

export interface RemoteListing {
  treeVersion: string | null;
  children: Pick<FileEntry, 'id' | 'name' | 'sizeBytes' | 'revision' | 'sha256' | 'treeVersion'>[];
}

interface UploadIds {
  fileId: string;
  revision: string;
}

/** What a task need not hash, list or upload again. Losing any of it costs only time. */
export class SyncCacheRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly taskId: string,
  ) {}

  async getLocalEntriesByPath(): Promise<Map<string, CachedLocalEntry>> {
    const entries = await this.database.queryRows<CachedLocalEntry>(
      `select path, type, size_bytes as sizeBytes, modified_at_ms as modifiedAtMs, sha256
       from sync_local_entries where task_id = ?`,
      [this.taskId],
    );
    return new Map(entries.map((entry) => [entry.path, entry]));
  }

  saveLocalEntries(entries: CachedLocalEntry[]): Promise<void> {
    return this.database.runStatement(
      `insert or replace into sync_local_entries
       select ?, value ->> 'path', value ->> 'type', value ->> 'sizeBytes',
         value ->> 'modifiedAtMs', value ->> 'sha256'
       from json_each(?)`,
      [this.taskId, JSON.stringify(entries)],
    );
  }

  deleteLocalEntries(paths: string[]): Promise<void> {
    return this.database.runStatement(
      'delete from sync_local_entries where task_id = ? and path in (select value from json_each(?))',
      [this.taskId, JSON.stringify(paths)],
    );
  }

  moveLocalEntries(sourcePath: string, targetPath: string): Promise<void> {
    return this.database.runStatement(
      `update or replace sync_local_entries set path = ?3 || substr(path, length(?2) + 1)
       where task_id = ?1 and ${matchSubtree('path', '?2')}`,
      [this.taskId, sourcePath, targetPath],
    );
  }

  async getListingsByFolderId(): Promise<Map<string, RemoteListing>> {
    const rows = await this.database.queryRows<
      Record<'folder_id' | 'tree_version' | 'children', string>
    >('select folder_id, tree_version, children from sync_remote_listings where task_id = ?', [
      this.taskId,
    ]);
    return new Map(
      rows.map((row) => [
        row.folder_id,
        { treeVersion: row.tree_version, children: JSON.parse(row.children) },
      ]),
    );
  }

  saveListing(folderId: string, { treeVersion, children }: RemoteListing): Promise<void> {
    return this.database.runStatement(
      'insert or replace into sync_remote_listings values (?, ?, ?, ?)',
      [this.taskId, folderId, treeVersion, JSON.stringify(children)],
    );
  }

  deleteListings(folderIds: string[]): Promise<void> {
    return this.database.runStatement(
      `delete from sync_remote_listings
       where task_id = ? and folder_id in (select value from json_each(?))`,
      [this.taskId, JSON.stringify(folderIds)],
    );
  }

  /** Returns the ids of an earlier attempt at `uploadKey`, or else stores and returns `newIds`. */
  async reserveUploadIds(uploadKey: string, newIds: UploadIds): Promise<UploadIds> {
    const [ids = newIds] = await this.database.queryRows<UploadIds>(
      `insert into sync_uploads values (?, ?, ?, ?)
       on conflict do update set revision = revision
       returning file_id as fileId, revision`,
      [this.taskId, uploadKey, newIds.fileId, newIds.revision],
    );
    return ids;
  }

  releaseUploadIds(uploadKey: string): Promise<void> {
    return this.database.runStatement(
      'delete from sync_uploads where task_id = ? and upload_key = ?',
      [this.taskId, uploadKey],
    );
  }

  releaseAllUploadIds(): Promise<void> {
    return this.database.runStatement('delete from sync_uploads where task_id = ?', [this.taskId]);
  }
}
