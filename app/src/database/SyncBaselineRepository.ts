import type { SqlDatabase } from '@/platform/storage';
import { matchSubtree } from './matchSubtree';

/** A file or directory as it was when both sides last agreed on it. */
export interface BaselineRecord {
  /** The path as `getNameKey` folds it. */
  pathKey: string;
  /** The local name in NFC, which shows the side that changed its case. */
  name: string;
  remoteId: string;
  /** `revision` and `sha256` are null for a directory. */
  revision: string | null;
  sha256: string | null;
}

export class SyncBaselineRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly taskId: string,
  ) {}

  listRecords(): Promise<BaselineRecord[]> {
    return this.database.queryRows(
      `select path_key as pathKey, name, remote_id as remoteId, revision, sha256
       from sync_baseline where task_id = ?`,
      [this.taskId],
    );
  }

  async findSha256(pathKey: string): Promise<string | null> {
    const [row] = await this.database.queryRows<Pick<BaselineRecord, 'sha256'>>(
      'select sha256 from sync_baseline where task_id = ? and path_key = ?',
      [this.taskId, pathKey],
    );
    return row?.sha256 ?? null;
  }

  saveRecords(records: BaselineRecord[]): Promise<void> {
    return this.database.runStatement(
      `insert or replace into sync_baseline (task_id, path_key, name, remote_id, revision, sha256)
       select ?, value ->> 'pathKey', value ->> 'name', value ->> 'remoteId',
         value ->> 'revision', value ->> 'sha256'
       from json_each(?)`,
      [this.taskId, JSON.stringify(records)],
    );
  }

  deleteRecords(pathKeys: string[]): Promise<void> {
    return this.database.runStatement(
      'delete from sync_baseline where task_id = ? and path_key in (select value from json_each(?))',
      [this.taskId, JSON.stringify(pathKeys)],
    );
  }

  moveSubtree(sourceKey: string, targetKey: string, targetName: string): Promise<void> {
    return this.database.runStatement(
      `update or replace sync_baseline
       set path_key = ?3 || substr(path_key, length(?2) + 1), name = iif(path_key = ?2, ?4, name)
       where task_id = ?1 and ${matchSubtree('path_key', '?2')}`,
      [this.taskId, sourceKey, targetKey, targetName],
    );
  }

  /** Marks the entries that the user is asked about, so that the answer applies to no others. */
  requestDeletions(pathKeys: string[]): Promise<void> {
    return this.database.runStatement(
      `update sync_baseline
       set deletion_state = iif(path_key in (select value from json_each(?)), 'requested', null)
       where task_id = ?`,
      [JSON.stringify(pathKeys), this.taskId],
    );
  }

  approveRequestedDeletions(): Promise<void> {
    return this.database.runStatement(
      `update sync_baseline set deletion_state = 'approved'
       where task_id = ? and deletion_state = 'requested'`,
      [this.taskId],
    );
  }

  /** Without its record, the remaining copy of an entry counts as new and is copied back. */
  rejectRequestedDeletions(): Promise<void> {
    return this.database.runStatement(
      `delete from sync_baseline where task_id = ? and deletion_state = 'requested'`,
      [this.taskId],
    );
  }

  async listApprovedDeletions(): Promise<Set<string>> {
    const rows = await this.database.queryRows<{ path_key: string }>(
      `select path_key from sync_baseline where task_id = ? and deletion_state = 'approved'`,
      [this.taskId],
    );
    return new Set(rows.map((row) => row.path_key));
  }

  clearDeletionStates(): Promise<void> {
    return this.database.runStatement(
      'update sync_baseline set deletion_state = null where task_id = ? and deletion_state not null',
      [this.taskId],
    );
  }
}
