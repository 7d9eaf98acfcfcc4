import { getNameKey, toLocalFileName } from '@hayloft/contract/names';
import type { SyncBaselineRepository } from '@/database/SyncBaselineRepository';
import type { DirectoryEntry, PickedDirectory } from '@/platform/directories';
import type { Platform } from '@/platform/Platform';
import { getBaseName, getParentPath, joinPath, replaceBaseName } from '@/utils/paths';
import { hasSameAttributes, type LocalFile } from '../syncEntries';
import { DISPLACED_PREFIX, findConflictPath, INCOMING_PREFIX, MOVING_PREFIX } from '../syncNames';
import { StalePlanError } from './StalePlanError';

const TEMPORARY_PREFIXES = [INCOMING_PREFIX, DISPLACED_PREFIX, MOVING_PREFIX];

/**
 * Changes a picked directory in atomic steps, none of which overwrites. A file is deleted only
 * after it was given a temporary name and then hashed.
 */
export class DirectoryWriter {
  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'createUuid' | 'fileSystem'>,
    private readonly directory: PickedDirectory,
    private readonly baseline: SyncBaselineRepository,
  ) {}

  async computeSha256(path: string): Promise<string> {
    return this.platform.fileSystem.computeSha256(await this.directory.getFileUri(path));
  }

  /** Completes or reverts the changes that an earlier run left unfinished. */
  async recoverAndListEntries(): Promise<DirectoryEntry[]> {
    const entries = await this.directory.listEntries();
    const unfinishedEntries = entries.filter(({ path }) => findTemporaryPrefix(path));
    if (unfinishedEntries.length === 0) return entries;

    // Children first, because renaming a directory changes the paths below it.
    for (const entry of unfinishedEntries.reverse()) await this.recoverEntry(entry);
    return this.directory.listEntries();
  }

  /** Distinguishes an empty directory from an unreadable one: only the former lists a new entry. */
  async isListable(): Promise<boolean> {
    const probePath = INCOMING_PREFIX + this.platform.createUuid();
    try {
      await this.directory.createDirectory(probePath);
      const entries = await this.directory.listEntries();
      await this.directory.deleteEntry(probePath);
      return entries.length === 1;
    } catch {
      return false;
    }
  }

  /** Copies `sourceUri` to `path`, which must be free or hold the unchanged `replacedFile`. */
  async installFile(
    sourceUri: string,
    { path, sha256 }: { path: string; sha256: string },
    replacedFile?: LocalFile,
  ): Promise<LocalFile> {
    const incomingPath = replaceBaseName(path, INCOMING_PREFIX + this.platform.createUuid());
    const renameIncomingFile = (): Promise<void> =>
      this.directory.renameEntry(incomingPath, getBaseName(path));
    try {
      await this.directory.importFile(sourceUri, incomingPath);
      // Read before the rename, after which the attributes could be those of another app's edit.
      const attributes = await this.directory.getEntry(incomingPath);
      if (!attributes || (await this.computeSha256(incomingPath)) !== sha256) {
        throw new Error(`The copy at ${incomingPath} does not have sha256 ${sha256}`);
      }

      if (replacedFile) await this.discardFile(replacedFile, renameIncomingFile);
      else if (await this.hasEntry(path)) throw new StalePlanError(path);
      else await renameIncomingFile();
      return { ...attributes, type: 'file', path, sha256 };
    } catch (error) {
      if (await this.hasEntry(incomingPath)) await this.directory.deleteEntry(incomingPath);
      throw error;
    }
  }

  /** Deletes `file` unless it has changed. `installReplacement` runs as soon as its path is free. */
  async discardFile(file: LocalFile, installReplacement?: () => Promise<void>): Promise<void> {
    const { path, sha256 } = file;
    if (!hasSameAttributes(file, await this.directory.getEntry(path)))
      throw new StalePlanError(path);

    const displacedPath = await this.addNamePrefix(path, DISPLACED_PREFIX);
    try {
      await installReplacement?.();
      if ((await this.computeSha256(displacedPath)) !== sha256) throw new StalePlanError(path);
    } catch (error) {
      await this.restoreEntry(displacedPath, file);
      throw error;
    }
    await this.directory.deleteEntry(displacedPath);
  }

  /** The parent of `targetPath` must exist. */
  async moveEntry(sourcePath: string, targetPath: string): Promise<void> {
    const targetName = getBaseName(targetPath);
    const targetParentPath = getParentPath(targetPath);
    const hasSameParent = getParentPath(sourcePath) === targetParentPath;
    if (getNameKey(sourcePath) !== getNameKey(targetPath)) {
      if (await this.hasEntry(targetPath)) throw new StalePlanError(targetPath);
      if (hasSameParent) return this.directory.renameEntry(sourcePath, targetName);
      if (getBaseName(sourcePath) === targetName)
        return this.directory.moveEntry(sourcePath, targetParentPath);
    }

    // A change of case, or of both the name and the parent, needs an intermediate name.
    let currentPath = await this.addNamePrefix(sourcePath, MOVING_PREFIX);
    try {
      if (!hasSameParent) await this.directory.moveEntry(currentPath, targetParentPath);
      currentPath = joinPath(targetParentPath, getBaseName(currentPath));
      await this.directory.renameEntry(currentPath, targetName);
    } catch (error) {
      await this.directory.renameEntry(currentPath, getBaseName(sourcePath));
      throw error;
    }
  }

  private async hasEntry(path: string): Promise<boolean> {
    return (await this.directory.getEntry(path)) !== null;
  }

  private async addNamePrefix(path: string, prefix: string): Promise<string> {
    const temporaryName = toLocalFileName(prefix + getBaseName(path));
    await this.directory.renameEntry(path, temporaryName);
    return replaceBaseName(path, temporaryName);
  }

  private async recoverEntry({ path: temporaryPath, type }: DirectoryEntry): Promise<void> {
    const prefix = findTemporaryPrefix(temporaryPath);
    const path = replaceBaseName(temporaryPath, getBaseName(temporaryPath).slice(prefix?.length));
    const isReplaced =
      prefix === DISPLACED_PREFIX &&
      (await this.hasEntry(path)) &&
      (await this.computeSha256(temporaryPath)) ===
        (await this.baseline.findSha256(getNameKey(path)));
    if (isReplaced || prefix === INCOMING_PREFIX) await this.directory.deleteEntry(temporaryPath);
    else await this.restoreEntry(temporaryPath, { path, type });
  }

  /** Gives an entry its original name or, if that is taken, the name of a conflict copy. */
  private async restoreEntry(
    temporaryPath: string,
    original: Pick<DirectoryEntry, 'path' | 'type'>,
  ): Promise<void> {
    const restoredPath = (await this.hasEntry(original.path))
      ? await findConflictPath(original, this.platform.clock.getTime(), (path) =>
          this.hasEntry(path),
        )
      : original.path;
    await this.directory.renameEntry(temporaryPath, getBaseName(restoredPath));
  }
}

function findTemporaryPrefix(path: string): string | undefined {
  const name = getBaseName(path);
  return TEMPORARY_PREFIXES.find((prefix) => name.startsWith(prefix));
}
