import { getNameKey } from '@hayloft/contract/names';
import { getBaseName, getParentPath } from '@/utils/paths';

/** Maps directory paths to their references on one side: folder ids, or paths as spelled locally. */
export class DirectoryResolver {
  private readonly referencesByKey = new Map<string, string | Promise<string>>();

  constructor(
    existingDirectories: [path: string, reference: string][],
    private readonly createDirectory: (parentReference: string, name: string) => Promise<string>,
  ) {
    for (const [path, reference] of existingDirectories)
      this.referencesByKey.set(getNameKey(path), reference);
  }

  /** Creates the directory and its ancestors where they are missing, each at most once. */
  async resolveDirectory(path: string): Promise<string> {
    const key = getNameKey(path);
    const reference =
      this.referencesByKey.get(key) ??
      this.resolveParent(path).then((parent) => this.createDirectory(parent, getBaseName(path)));
    this.referencesByKey.set(key, reference);
    return reference;
  }

  resolveParent(path: string): Promise<string> {
    return this.resolveDirectory(getParentPath(path));
  }
}
