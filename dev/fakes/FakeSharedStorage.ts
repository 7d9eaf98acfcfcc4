import { toLocalFileName } from '@hayloft/contract/names';
import type { Clock } from '@/platform/clock';
import type { DirectoryEntry } from '@/platform/directories';
import { getBaseName, getParentPath, isInSubtree, joinPath } from '@/utils/paths';
import type { FakeFileSystem } from './FakeFileSystem';

const CONTENT_DIRECTORY = 'file:///shared-storage';

interface StorageNode {
  name: string;
  modifiedAtMs: number;
  /** Where the FakeFileSystem holds the bytes of a file. */
  uri: string;
  /** Null for a file. */
  children: Map<string, StorageNode> | null;
}

/** The storage outside the app, as the user and other apps see it. It shares the app's disk. */
export class FakeSharedStorage {
  /** True as on Android, or false as on iOS. Set it while the storage is empty. */
  ignoresCase = true;
  private nodeCount = 0;
  private readonly root: StorageNode = { name: '', modifiedAtMs: 0, uri: '', children: new Map() };

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly clock: Clock,
  ) {
    void fileSystem.createDirectory(CONTENT_DIRECTORY);
  }

  findEntry(path: string): DirectoryEntry | null {
    const node = this.findNode(path);
    return node ? this.describeNode(node, path) : null;
  }

  /** Lists recursively, with paths that are relative to `directoryPath`. */
  listEntries(directoryPath: string): DirectoryEntry[] {
    const listChildren = (parent: StorageNode, parentPath: string): DirectoryEntry[] =>
      [...(parent.children?.values() ?? [])].flatMap((node) => {
        const path = joinPath(parentPath, node.name);
        return [this.describeNode(node, path), ...listChildren(node, path)];
      });
    return listChildren(this.getNode(directoryPath), '');
  }

  getFileUri(path: string): string {
    return this.getNode(path).uri;
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.fileSystem.readFile(this.getFileUri(path)));
  }

  /** Creates or overwrites the file, and creates missing parents. */
  writeFile(path: string, content: string | Uint8Array, modifiedAtMs = this.clock.getTime()): void {
    const node = this.findNode(path) ?? this.createNode(path, null);
    if (node.children) throw new Error(`${path} is a directory`);
    this.createDirectory(getParentPath(path));
    this.fileSystem.writeFile(
      node.uri,
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    );
    node.modifiedAtMs = modifiedAtMs;
    this.getSiblings(path).set(this.getKey(node.name), node);
  }

  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(path: string): void {
    if (this.findNode(path)?.children) return;
    this.createDirectory(getParentPath(path));
    this.requireAvailablePath(path);
    this.getSiblings(path).set(this.getKey(getBaseName(path)), this.createNode(path, new Map()));
  }

  /** Never overwrites, but can change the case of a name. */
  moveEntry(sourcePath: string, targetPath: string): void {
    const node = this.getNode(sourcePath);
    if (this.findNode(targetPath) !== node) this.requireAvailablePath(targetPath);
    if (isInSubtree(this.getKey(getParentPath(targetPath)), this.getKey(sourcePath))) {
      throw new Error(`${targetPath} is inside ${sourcePath}`);
    }
    this.getSiblings(sourcePath).delete(this.getKey(node.name));
    node.name = getBaseName(targetPath);
    this.getSiblings(targetPath).set(this.getKey(node.name), node);
  }

  /** Deletes recursively. */
  deleteEntry(path: string): void {
    const node = this.getNode(path);
    for (const child of node.children?.values() ?? []) this.deleteEntry(joinPath(path, child.name));
    this.fileSystem.files.delete(node.uri);
    this.getSiblings(path).delete(this.getKey(node.name));
  }

  /** Throws unless `path` is free, and its parent is a directory. */
  requireAvailablePath(path: string): void {
    const name = getBaseName(path);
    if (toLocalFileName(name) !== name) throw new Error(`File name ${name} is too long`);
    if (this.getSiblings(path).has(this.getKey(name))) throw new Error(`${path} already exists`);
  }

  private createNode(path: string, children: StorageNode['children']): StorageNode {
    this.nodeCount += 1;
    const uri = `${CONTENT_DIRECTORY}/${this.nodeCount}`;
    return { name: getBaseName(path), modifiedAtMs: this.clock.getTime(), uri, children };
  }

  private describeNode({ children, uri, modifiedAtMs }: StorageNode, path: string): DirectoryEntry {
    const sizeBytes = this.fileSystem.files.get(uri)?.length ?? 0;
    return { path, type: children ? 'directory' : 'file', sizeBytes, modifiedAtMs };
  }

  private findNode(path: string): StorageNode | undefined {
    if (path === '') return this.root;
    return this.findNode(getParentPath(path))?.children?.get(this.getKey(getBaseName(path)));
  }

  private getNode(path: string): StorageNode {
    const node = this.findNode(path);
    if (!node) throw new Error(`${path} does not exist`);
    return node;
  }

  private getSiblings(path: string): Map<string, StorageNode> {
    const { children } = this.getNode(getParentPath(path));
    if (!children) throw new Error(`The parent of ${path} is a file`);
    return children;
  }

  private getKey(name: string): string {
    return (this.ignoresCase ? name.toLowerCase() : name).normalize('NFC');
  }
}
