// A path is relative, has "/" between its names, and is empty for the root.

export function joinPath(parentPath: string, name: string): string {
  return parentPath === '' ? name : `${parentPath}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function replaceBaseName(path: string, name: string): string {
  return joinPath(getParentPath(path), name);
}

/** True when `path` is `rootPath` or lies below it. */
export function isInSubtree(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** As `isInSubtree` for any of `rootPaths`, in a time that does not depend on their number. */
export function isInAnySubtree(path: string, rootPaths: ReadonlySet<string>): boolean {
  if (rootPaths.size === 0) return false;
  for (let ancestor = path; ancestor !== ''; ancestor = getParentPath(ancestor)) {
    if (rootPaths.has(ancestor)) return true;
  }
  return false;
}
