import type { Clock } from '@/platform/clock';
import type { DirectoryAccess, PickedDirectory } from '@/platform/directories';
import { getBaseName, joinPath, replaceBaseName } from '@/utils/paths';
import type { FakeFileSystem } from './FakeFileSystem';
import { FakeSharedStorage } from './FakeSharedStorage';

/** The system's directory picker and its grants. A bookmark is a path in `storage`. */
export class FakeDirectoryAccess implements DirectoryAccess {
  readonly storage: FakeSharedStorage;
  /** The paths that the next calls of `pickDirectory` return. With none left, the user cancels. */
  readonly nextPicks: string[] = [];
  readonly grantedPaths = new Set<string>();
  /** While false, every directory lists as empty and every other operation fails. */
  hasStoragePermission = true;
  /** Runs before each operation. It can change the storage, or throw to make the operation fail. */
  beforeOperation: ((operationName: keyof PickedDirectory, path: string) => void) | null = null;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    clock: Clock,
  ) {
    this.storage = new FakeSharedStorage(fileSystem, clock);
  }

  async pickDirectory(): Promise<PickedDirectory | null> {
    const path = this.nextPicks.shift();
    return path === undefined ? null : this.grantDirectory(path);
  }

  /** Creates the directory if it is missing, and opens it as if the user had picked it. */
  grantDirectory(path: string): Promise<PickedDirectory> {
    this.storage.createDirectory(path);
    this.grantedPaths.add(path);
    return this.openDirectory(path);
  }

  async openDirectory(bookmark: string): Promise<PickedDirectory> {
    const { storage } = this;
    this.requireGrant(bookmark);
    const startOperation = (operationName: keyof PickedDirectory, path: string): string => {
      this.beforeOperation?.(operationName, path);
      this.requireGrant(bookmark);
      if (!this.hasStoragePermission) throw new Error(`Permission denied for ${bookmark}`);
      return path === '' ? bookmark : joinPath(bookmark, path);
    };
    function moveToAvailablePath(sourcePath: string, targetPath: string): void {
      storage.requireAvailablePath(joinPath(bookmark, targetPath));
      storage.moveEntry(sourcePath, joinPath(bookmark, targetPath));
    }

    return {
      bookmark,
      location: `/${bookmark}`,
      name: getBaseName(bookmark),
      listEntries: async () => {
        if (!this.hasStoragePermission) return [];
        const entries = storage.listEntries(startOperation('listEntries', ''));
        // iOS does not list a name that starts with "._".
        return entries.filter(({ path }) => !`/${path}`.includes('/._'));
      },
      async getEntry(path) {
        const entry = storage.findEntry(startOperation('getEntry', path));
        return entry && { ...entry, path };
      },
      getFileUri: async (path) => storage.getFileUri(startOperation('getFileUri', path)),
      importFile: async (sourceUri, path) => {
        const storagePath = startOperation('importFile', path);
        storage.requireAvailablePath(storagePath);
        // A copy that fails leaves an incomplete file.
        storage.writeFile(storagePath, '');
        storage.writeFile(storagePath, this.fileSystem.readFile(sourceUri));
      },
      async createDirectory(path) {
        const storagePath = startOperation('createDirectory', path);
        storage.requireAvailablePath(storagePath);
        storage.createDirectory(storagePath);
      },
      renameEntry: async (path, name) =>
        moveToAvailablePath(startOperation('renameEntry', path), replaceBaseName(path, name)),
      moveEntry: async (path, parentPath) =>
        moveToAvailablePath(
          startOperation('moveEntry', path),
          joinPath(parentPath, getBaseName(path)),
        ),
      async deleteEntry(path) {
        const storagePath = startOperation('deleteEntry', path);
        if (storage.listEntries(storagePath).length > 0) throw new Error(`${path} is not empty`);
        storage.deleteEntry(storagePath);
      },
    };
  }

  async releaseDirectory(bookmark: string): Promise<void> {
    if (!this.grantedPaths.delete(bookmark))
      throw new Error(`Access to ${bookmark} is not granted`);
  }

  private requireGrant(bookmark: string): void {
    if (!this.grantedPaths.has(bookmark) || !this.storage.findEntry(bookmark)) {
      throw new Error(`Directory ${bookmark} is missing, or access to it is not granted`);
    }
  }
}
