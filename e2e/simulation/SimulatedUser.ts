import { getNameKey } from '@hayloft/contract/names';
import type { TestSyncTask } from '@hayloft/dev/testing/TestSyncTask';
import { getBaseName, getParentPath, isInSubtree, joinPath, replaceBaseName } from '@/utils/paths';
import type { UserAction } from './scenario';

/** One person with several phones. Every write has content that exists nowhere else. */
export class SimulatedUser {
  /** The contents that the user has written, and has not overwritten or deleted on any phone. */
  readonly expectedContents = new Set<string>();
  private writeCount = 0;

  /** Does nothing when the directory's state makes `action` impossible. */
  applyAction(task: TestSyncTask, action: UserAction): void {
    const files = task.readFiles();
    const paths = action.type === 'edit' ? Object.keys(files).sort() : task.listPaths();
    const visiblePaths = paths.filter((path) => !/(^|\/)\./.test(path));
    const path = visiblePaths[action.entryIndex % visiblePaths.length];

    if (action.type === 'write')
      return this.writeFile(task, joinPath(action.parentPath, action.fileName));
    if (action.type === 'createDirectory') {
      const directoryPath = joinPath(action.parentPath, action.directoryName);
      if (isAvailablePath(task, directoryPath)) task.createDirectory(directoryPath);
      return;
    }
    if (path === undefined) return;

    const newName = path in files ? action.fileName : action.directoryName;
    switch (action.type) {
      case 'edit':
        return this.writeFile(task, path);
      case 'move':
        return moveEntry(task, path, joinPath(action.parentPath, getBaseName(path)));
      case 'rename':
        return moveEntry(task, path, replaceBaseName(path, newName));
      case 'delete':
        for (const [filePath, content] of Object.entries(files)) {
          if (isInSubtree(filePath, path)) this.expectedContents.delete(content);
        }
        task.deleteEntry(path);
    }
  }

  private writeFile(task: TestSyncTask, path: string): void {
    if (task.findEntry(path)?.type === 'file') this.expectedContents.delete(task.readText(path));
    else if (!isAvailablePath(task, path)) return;
    this.writeCount += 1;
    const content = `content ${this.writeCount}`;
    task.writeFiles({ [path]: content });
    this.expectedContents.add(content);
  }
}

function moveEntry(task: TestSyncTask, sourcePath: string, targetPath: string): void {
  const [sourceKey, targetKey] = [getNameKey(sourcePath), getNameKey(targetPath)];
  const isRespelling =
    sourceKey === targetKey && task.phone.platform.directoryAccess.storage.ignoresCase;
  if (isRespelling || (isAvailablePath(task, targetPath) && !isInSubtree(targetKey, sourceKey)))
    task.moveEntry(sourcePath, targetPath);
}

function isAvailablePath(task: TestSyncTask, path: string): boolean {
  if (task.findEntry(path)) return false;
  const parentPath = getParentPath(path);
  return (
    parentPath === '' ||
    task.findEntry(parentPath)?.type === 'directory' ||
    isAvailablePath(task, parentPath)
  );
}
