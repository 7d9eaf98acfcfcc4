import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@hayloft/contract/entries';
import type { SyncDirection, SyncIssues } from '@/database/syncTaskRepository';
import type { DirectoryEntry } from '@/platform/directories';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { getParentPath, joinPath } from '@/utils/paths';
import type { FakeSharedStorage } from '../fakes/FakeSharedStorage';
import { createSignedInPhone, type TestPhone } from './TestPhone';
import { TestRemoteFolder, type FileContents } from './TestRemoteFolder';
import type { TestUser } from './TestUser';

/** A directory on a TestPhone, as its user edits it, and the sync task for that directory. */
export class TestSyncTask {
  id = '';
  private readonly storage: FakeSharedStorage;
  /** Far enough in the past that no file counts as still being written. */
  private lastModifiedAtMs = Date.UTC(2024, 0, 1);

  constructor(
    readonly phone: TestPhone,
    readonly directoryPath = 'Notes',
  ) {
    this.storage = phone.platform.directoryAccess.storage;
    this.storage.createDirectory(directoryPath);
  }

  get state(): SyncTask {
    const task = this.phone.session.folderSync.store.getState()[this.id];
    if (!task) throw new Error(`No sync task exists for ${this.directoryPath}`);
    return task;
  }

  /** Adds the task, which starts its first run. */
  async addTask(folder: FileEntry, direction: SyncDirection = 'two_way'): Promise<void> {
    this.id = await this.phone.session.folderSync.addTask({
      directory: await this.phone.platform.directoryAccess.grantDirectory(this.directoryPath),
      remoteFolderId: folder.id,
      remotePath: ['My Files', folder.name],
      direction,
      wifiOnly: true,
    });
  }

  runSync(): Promise<void> {
    return this.phone.session.folderSync.runTask(this.id);
  }

  getIssues(): Promise<SyncIssues> {
    return this.phone.session.folderSync.getIssues(this.id);
  }

  writeFiles(files: FileContents): void {
    for (const [path, content] of Object.entries(files)) {
      this.lastModifiedAtMs += 1000;
      this.storage.writeFile(this.getStoragePath(path), content, this.lastModifiedAtMs);
    }
  }

  createDirectory(path: string): void {
    this.storage.createDirectory(this.getStoragePath(path));
  }

  moveEntry(sourcePath: string, targetPath: string): void {
    this.storage.createDirectory(getParentPath(this.getStoragePath(targetPath)));
    this.storage.moveEntry(this.getStoragePath(sourcePath), this.getStoragePath(targetPath));
  }

  deleteEntry(path: string): void {
    this.storage.deleteEntry(this.getStoragePath(path));
  }

  findEntry(path: string): DirectoryEntry | null {
    return this.storage.findEntry(this.getStoragePath(path));
  }

  readText(path: string): string {
    return this.storage.readText(this.getStoragePath(path));
  }

  /** Returns the sorted paths of all files and directories. */
  listPaths(): string[] {
    return this.storage
      .listEntries(this.directoryPath)
      .map(({ path }) => path)
      .sort();
  }

  readFiles(): FileContents {
    return Object.fromEntries(
      this.storage
        .listEntries(this.directoryPath)
        .filter((entry) => entry.type === 'file')
        .map(({ path }) => [path, this.readText(path)]),
    );
  }

  private getStoragePath(path: string): string {
    return joinPath(this.directoryPath, path);
  }
}

interface SyncSetup {
  localFiles?: FileContents;
  remoteFiles?: FileContents;
  direction?: SyncDirection;
  ignoresCase?: boolean;
}

/** Returns a new phone and a new folder after their first sync, with an empty request log. */
export async function createSyncedPair(
  user: TestUser,
  { localFiles = {}, remoteFiles = {}, direction, ignoresCase = true }: SyncSetup = {},
): Promise<{ phone: TestPhone; local: TestSyncTask; remote: TestRemoteFolder }> {
  const remote = new TestRemoteFolder(user, await user.createFolder(randomUUID()));
  await remote.writeFiles(remoteFiles);
  const phone = await createSignedInPhone(user);
  phone.platform.directoryAccess.storage.ignoresCase = ignoresCase;
  const local = new TestSyncTask(phone);
  local.writeFiles(localFiles);

  await local.addTask(remote.folder, direction);
  await local.runSync();
  phone.proxy.requests.length = 0;
  return { phone, local, remote };
}

export function isTransferRequest({ path }: { path: string }): boolean {
  return path.startsWith('/uploads') || path.includes('/content');
}
