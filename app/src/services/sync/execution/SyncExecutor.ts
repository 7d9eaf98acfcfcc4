import { getNameKey } from '@hayloft/contract/names';
import type { EntryLocation } from '@hayloft/contract/sync';
import { getOrCreateFolder, relocateEntry, trashUnchangedEntry } from '@/api/sync';
import { getBaseName, joinPath } from '@/utils/paths';
import type { PlanInput } from '../planning/planSyncOperations';
import type { RunContext } from '../RunContext';
import { getNormalizedName, type LocalEntry } from '../syncEntries';
import { findConflictPath } from '../syncNames';
import type { OperationOfType, MutatingOperation } from '../SyncOperation';
import { DirectoryResolver } from './DirectoryResolver';
import { StalePlanError } from './StalePlanError';
import { downloadRemoteFile, uploadLocalFile } from './syncTransfers';

/**
 * Applies the operations of one plan. Each checks its precondition when it runs, and updates the
 * baseline last, so it is safe however old the plan is and wherever the app ends.
 */
export class SyncExecutor {
  private readonly localDirectories: DirectoryResolver;
  private readonly remoteFolders: DirectoryResolver;
  private takenKeys: Set<string> | null = null;

  constructor(
    private readonly context: RunContext,
    private readonly input: PlanInput,
  ) {
    const { session, task, directory } = context;
    const localDirectories = input.localEntries.filter((entry) => entry.type === 'directory');
    const remoteFolders = input.remoteEntries.filter((entry) => entry.type === 'directory');

    this.localDirectories = new DirectoryResolver(
      [{ path: '' }, ...localDirectories].map(({ path }) => [path, path]),
      async (parentPath, name) => {
        const path = joinPath(parentPath, name);
        if (!(await directory.getEntry(path))) await directory.createDirectory(path);
        return path;
      },
    );
    this.remoteFolders = new DirectoryResolver(
      [{ path: '', id: task.remoteFolderId }, ...remoteFolders].map(({ path, id }) => [path, id]),
      async (parentId, name) => (await getOrCreateFolder(session.api, { parentId, name })).id,
    );
  }

  async applyOperation(operation: MutatingOperation, signal: AbortSignal): Promise<void> {
    const { context } = this;
    switch (operation.type) {
      case 'createLocalDirectory':
        await this.localDirectories.resolveDirectory(operation.path);
        return;
      case 'createRemoteFolder':
        await this.remoteFolders.resolveDirectory(operation.path);
        return;
      case 'moveLocal':
      case 'moveRemote':
        return this.moveEntry(operation);
      case 'renameToConflictCopy':
        return context.writer.moveEntry(
          operation.path,
          await this.reserveConflictPath(operation.local),
        );
      case 'upload':
        return uploadLocalFile(
          context,
          operation,
          await this.resolveRemoteLocation(operation.path),
          signal,
        );
      case 'uploadConflictCopy': {
        const conflictPath = await this.reserveConflictPath(operation.local);
        return uploadLocalFile(
          context,
          operation,
          await this.resolveRemoteLocation(conflictPath),
          signal,
        );
      }
      case 'download':
        return downloadRemoteFile(
          context,
          operation,
          await this.resolveLocalPath(operation.path),
          signal,
        );
      case 'deleteLocal':
      case 'trashRemote':
        return this.deleteEntry(operation);
    }
  }

  private async moveEntry(operation: OperationOfType<'moveLocal' | 'moveRemote'>): Promise<void> {
    const { session, writer, baseline, cache } = this.context;
    const { path, baselineKey } = operation;
    if (operation.type === 'moveLocal') {
      const targetPath = await this.resolveLocalPath(path);
      await writer.moveEntry(operation.local.path, targetPath);
      await cache.moveLocalEntries(operation.local.path, targetPath);
    } else {
      await relocateEntry(session.api, operation.remote.id, await this.resolveRemoteLocation(path));
    }
    await baseline.moveSubtree(baselineKey, getNameKey(path), getNormalizedName(path));
  }

  private async deleteEntry(
    operation: OperationOfType<'deleteLocal' | 'trashRemote'>,
  ): Promise<void> {
    const { session, directory, writer, baseline } = this.context;
    const { path, records } = operation;
    if (operation.type === 'trashRemote') {
      const { remote } = operation;
      // Some editors save by deleting a file and writing it again.
      if ((await directory.getEntry(path))?.type === remote.type) throw new StalePlanError(path);
      const version = remote.type === 'file' ? remote.revision : remote.treeVersion;
      await trashUnchangedEntry(session.api, remote.id, version);
    } else if (operation.local.type === 'file') {
      await writer.discardFile(operation.local);
    } else {
      if ((await directory.getEntry(path))?.type !== 'directory') throw new StalePlanError(path);
      await directory.deleteEntry(path);
    }
    await baseline.deleteRecords(records.map((record) => record.pathKey));
  }

  private async resolveLocalPath(path: string): Promise<string> {
    return joinPath(await this.localDirectories.resolveParent(path), getBaseName(path));
  }

  private async resolveRemoteLocation(path: string): Promise<EntryLocation> {
    return {
      parentId: await this.remoteFolders.resolveParent(path),
      name: getNormalizedName(path),
    };
  }

  /** Returns a path that is free on both sides. */
  private async reserveConflictPath(local: LocalEntry): Promise<string> {
    const { localEntries, remoteEntries } = this.input;
    this.takenKeys ??= new Set(
      [...localEntries, ...remoteEntries].map((entry) => getNameKey(entry.path)),
    );
    const { takenKeys } = this;
    const nowMs = this.context.session.platform.clock.getTime();
    const conflictPath = await findConflictPath(local, nowMs, (path) =>
      takenKeys.has(getNameKey(path)),
    );
    takenKeys.add(getNameKey(conflictPath));
    return conflictPath;
  }
}
