import type { FileEntry } from '@hayloft/contract/entries';
import { getNameKey } from '@hayloft/contract/names';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';
import { requireSuccess, type TestUser } from './TestUser';

/** The text of each file, by path. */
export type FileContents = Record<string, string>;

/** A folder on the server, as another device edits it by path. */
export class TestRemoteFolder {
  constructor(
    private readonly user: TestUser,
    readonly folder: FileEntry,
  ) {}

  async getEntry(path: string): Promise<FileEntry> {
    const entry = (await this.getEntriesByPath()).get(path);
    if (!entry) throw new Error(`${path} does not exist in folder ${this.folder.id}`);
    return entry;
  }

  /** Creates or replaces each file, and creates missing parents. */
  async writeFiles(files: FileContents): Promise<void> {
    for (const [path, content] of Object.entries(files)) {
      const name = getBaseName(path);
      const parentId = await this.createFolder(getParentPath(path));
      const siblings = await this.user.listEntries(parentId);
      const file = siblings.find((sibling) => getNameKey(sibling.name) === getNameKey(name));
      if (file) await this.user.replaceContent(file, content);
      else await this.user.createFile(name, { parentId, content });
    }
  }

  /** Creates the folders of `path` that are missing, and returns the id of the last. */
  async createFolder(path: string): Promise<string> {
    if (path === '') return this.folder.id;
    return requireSuccess(
      await this.user.http.post('/folders/get-or-create', await this.resolveLocation(path)),
    ).id;
  }

  async moveEntry(sourcePath: string, targetPath: string): Promise<void> {
    const { id } = await this.getEntry(sourcePath);
    requireSuccess(
      await this.user.http.post(`/files/${id}/relocate`, await this.resolveLocation(targetPath)),
    );
  }

  async deleteEntry(path: string): Promise<void> {
    await this.user.trashEntry((await this.getEntry(path)).id);
  }

  /** Returns the sorted paths of all files and folders. */
  async listPaths(): Promise<string[]> {
    return [...(await this.getEntriesByPath()).keys()].sort();
  }

  async readFiles(): Promise<FileContents> {
    const files: FileContents = {};
    for (const [path, entry] of await this.getEntriesByPath()) {
      if (!entry.isFolder) files[path] = (await this.user.downloadContent(entry.id)).toString();
    }
    return files;
  }

  private async resolveLocation(path: string): Promise<{ parentId: string; name: string }> {
    return { parentId: await this.createFolder(getParentPath(path)), name: getBaseName(path) };
  }

  private async getEntriesByPath(): Promise<Map<string, FileEntry>> {
    const entriesByPath = new Map([['', this.folder]]);
    for (const [path, { id, isFolder }] of entriesByPath) {
      for (const child of isFolder ? await this.user.listEntries(id) : []) {
        entriesByPath.set(joinPath(path, child.name), child);
      }
    }
    entriesByPath.delete('');
    return entriesByPath;
  }
}
