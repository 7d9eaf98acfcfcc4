import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { FileEntry } from '@hayloft/contract/entries';
import pLimit from 'p-limit';
import {
  deleteObsoleteRevision,
  listObsoleteRevisions,
  saveOfflineChange,
  visitOfflineRecords,
  type OfflineChange,
  type OfflineRecord,
} from '@/database/offlineRepository';
import type { FileSystem } from '@/platform/files';
import type { SqlDatabase } from '@/platform/storage';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/errors';
import { OfflineDirectory } from './OfflineDirectory';
import { listRevisions } from './offlineRecords';
import { OfflineTree } from './OfflineTree';

const RECORDS_PER_TRANSACTION = 250;

export interface OfflineCopy {
  revision: string;
  sizeBytes: number;
  /** `localPath` and `previewPath` are file URIs, valid until the app is updated. */
  localPath: string;
  previewPath: string | null;
}

/** Returns the next record, `record` itself to change nothing, or undefined to remove it. */
type RecordUpdate = (
  record: OfflineRecord | undefined,
  entryId: string,
) => OfflineRecord | undefined;

/** The persistent record of what is available offline. It deletes the files that no record needs. */
export class OfflineIndex {
  /** For reading. All changes go through `updateRecords`. */
  readonly tree = new OfflineTree();
  readonly directory: OfflineDirectory;
  /** Emits the entries whose records were loaded, saved or removed. */
  readonly changes = new Emitter<FileEntry[]>();
  isLoaded = false;
  private loading: Promise<void> | null = null;
  private readonly runExclusively = pLimit(1);

  /** Starts loading the records, for which the launch does not wait. */
  constructor(
    private readonly database: SqlDatabase,
    fileSystem: FileSystem,
    directoryUri: string,
  ) {
    this.directory = new OfflineDirectory(fileSystem, directoryUri);
    this.waitUntilLoaded().catch(logError);
  }

  /** After a failure, as on a full phone, the next call loads again. */
  waitUntilLoaded(): Promise<void> {
    this.loading ??= this.runExclusively(() => this.loadRecords()).catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => {});
  }

  getRecord(entryId: string): OfflineRecord | undefined {
    return this.tree.records.get(entryId);
  }

  /** Without `entryIds`, returns all records, oldest first. */
  listRecords(entryIds: Iterable<string> = this.tree.records.keys()): OfflineRecord[] {
    return [...entryIds].flatMap((entryId) => this.getRecord(entryId) ?? []);
  }

  getCopy(entryId: string): OfflineCopy | null {
    const copy = this.getRecord(entryId)?.copy;
    if (!copy) return null;
    const { revision, sizeBytes, fileName, preview } = copy;
    return {
      revision,
      sizeBytes,
      localPath: this.directory.getContentUri(revision, fileName),
      previewPath:
        typeof preview === 'object'
          ? this.directory.getPreviewUri(revision, preview.fileName)
          : null,
    };
  }

  /** `getNextRecord` receives the current record, so concurrent updates cannot undo each other. */
  async updateRecords(entryIds: Iterable<string>, getNextRecord: RecordUpdate): Promise<void> {
    const uniqueIds = [...new Set(entryIds)];
    await this.waitUntilLoaded();
    await this.runExclusively(() => this.applyUpdate(uniqueIds, getNextRecord));
  }

  private async loadRecords(): Promise<void> {
    await visitOfflineRecords(this.database, (records) => {
      for (const record of records) this.tree.putRecord(record);
    });
    if (!(await this.directory.isInitialized())) {
      await this.applyUpdate(
        [...this.tree.records.keys()],
        (record) => record && { ...record, copy: null, isUnknownToServer: false },
      );
      await this.directory.markInitialized();
    }
    this.isLoaded = true;
    this.changes.emitEvent(this.listRecords().map((record) => record.entry));
    await this.deleteObsoleteFiles().catch(logError);
  }

  private async applyUpdate(entryIds: string[], getNextRecord: RecordUpdate): Promise<void> {
    for (const chunk of splitIntoChunks(entryIds, RECORDS_PER_TRANSACTION)) {
      const change = this.computeChange(chunk, getNextRecord);
      const changedRecords = [...change.savedRecords, ...this.listRecords(change.removedIds)];
      if (changedRecords.length === 0) continue;

      await saveOfflineChange(this.database, change);
      for (const record of change.savedRecords) this.tree.putRecord(record);
      for (const entryId of change.removedIds) this.tree.removeRecord(entryId);
      this.changes.emitEvent(changedRecords.map((record) => record.entry));
      if (change.obsoleteRevisions.length > 0) await this.deleteObsoleteFiles().catch(logError);
    }
  }

  private computeChange(entryIds: string[], getNextRecord: RecordUpdate): OfflineChange {
    const change: OfflineChange = { savedRecords: [], removedIds: [], obsoleteRevisions: [] };
    for (const entryId of entryIds) {
      const record = this.getRecord(entryId);
      const nextRecord = getNextRecord(record, entryId);
      if (nextRecord === record) continue;

      if (nextRecord) change.savedRecords.push(nextRecord);
      else change.removedIds.push(entryId);
      for (const revision of listRevisions(record)) {
        if (!listRevisions(nextRecord).includes(revision))
          change.obsoleteRevisions.push({ entryId, revision });
      }
    }
    return change;
  }

  /** Records go before their files, so a crash never leaves a record whose copy is missing. */
  private async deleteObsoleteFiles(): Promise<void> {
    let obsoleteRevisions = await listObsoleteRevisions(this.database);
    while (obsoleteRevisions.length > 0) {
      for (const { entryId, revision } of obsoleteRevisions) {
        if (!listRevisions(this.getRecord(entryId)).includes(revision))
          await this.directory.deleteRevision(revision);
        await deleteObsoleteRevision(this.database, revision);
      }
      obsoleteRevisions = await listObsoleteRevisions(this.database);
    }
  }
}
