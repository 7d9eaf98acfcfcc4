export interface DirectoryEntry {
  /** Relative to the picked directory, with "/" between the names. */
  path: string;
  /** `other` is a symbolic link or a special file. */
  type: 'file' | 'directory' | 'other';
  sizeBytes: number;
  /** An integer. */
  modifiedAtMs: number;
}

/** A directory outside the app, which other apps can change at any time. No method overwrites. */
export interface PickedDirectory {
  /** Restores access after a relaunch. It can differ from the one that opened the directory. */
  bookmark: string;
  /** The current absolute path, without a trailing "/". Use it only to compare directories. */
  location: string;
  name: string;
  /** Lists recursively, parents first. Android can report an unreadable directory as empty. */
  listEntries(): Promise<DirectoryEntry[]>;
  /** Returns null when nothing exists at `path`. The storage decides whether case matters. */
  getEntry(path: string): Promise<DirectoryEntry | null>;
  /** Returns a URI from which FileSystem and FileTransport can read. */
  getFileUri(path: string): Promise<string>;
  /** Copies a file of the app to `path`, not atomically, and flushes it to the storage. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** The parent must exist, and `path` must not. */
  createDirectory(path: string): Promise<void>;
  /** Atomic. On storage that ignores case, it throws for a `name` that differs only in case. */
  renameEntry(path: string, name: string): Promise<void>;
  /** Atomic, and keeps the name. `parentPath` is empty for the picked directory itself. */
  moveEntry(path: string, parentPath: string): Promise<void>;
  /** Deletes a file or an empty directory, and throws for any other. */
  deleteEntry(path: string): Promise<void>;
}

export interface DirectoryAccess {
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Throws when the directory is gone, or access to it was revoked. */
  openDirectory(bookmark: string): Promise<PickedDirectory>;
  /** Ends the access. Android limits the number of directories that an app can keep. */
  releaseDirectory(bookmark: string): Promise<void>;
}
