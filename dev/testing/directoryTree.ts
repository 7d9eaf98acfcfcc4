import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addTestCleanup } from './cleanup';

/** File contents by relative path. */
type DirectoryTree = Record<string, string>;

/** Returns a directory that holds `tree`, and is removed after the current test. */
export async function createTestDirectory(tree: DirectoryTree = {}): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hayloft-tree-'));
  addTestCleanup(() => rm(directory, { recursive: true, force: true }));
  for (const [relativePath, content] of Object.entries(tree)) {
    await mkdir(path.join(directory, path.dirname(relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  return directory;
}

export async function readDirectoryTree(directory: string): Promise<DirectoryTree> {
  const tree: DirectoryTree = {};
  for (const item of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const itemPath = path.join(item.parentPath, item.name);
    if (item.isFile()) tree[path.relative(directory, itemPath)] = await readFile(itemPath, 'utf8');
  }
  return tree;
}
