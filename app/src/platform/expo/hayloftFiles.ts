import { requireNativeModule } from 'expo';
import type { DirectoryEntry } from '../directories';

/** The local Expo module in `modules/hayloft-files`. `PickedDirectory` describes its operations. */
interface HayloftFilesModule {
  computeSha256(uri: string): Promise<string>;
  /** The append mode of expo-file-system blocks JavaScript, and crashes on a full iPhone. */
  appendRange(
    sourceUri: string,
    offset: number,
    length: number,
    destinationUri: string,
  ): Promise<void>;
  /** Android only. Unlike `File.copy`, it does not rely on a size, which a streamed document lacks. */
  copyDocument(sourceUri: string, destinationUri: string): Promise<void>;
  /** iOS only. */
  excludeFromBackup(uri: string): Promise<void>;
  /** Returns null for a directory of a provider that does not offer the operations below. */
  createBookmark(pickedUri: string): Promise<string | null>;
  openBookmark(
    bookmark: string,
  ): Promise<{ rootUri: string; bookmark: string; location: string; name: string }>;
  releaseBookmark(bookmark: string): Promise<void>;
  listDirectory(rootUri: string): Promise<DirectoryEntry[]>;
  getEntry(rootUri: string, path: string): Promise<DirectoryEntry | null>;
  getFileUri(rootUri: string, path: string): Promise<string>;
  importFile(rootUri: string, sourceUri: string, path: string): Promise<void>;
  createDirectory(rootUri: string, path: string): Promise<void>;
  renameEntry(rootUri: string, path: string, name: string): Promise<void>;
  moveEntry(rootUri: string, path: string, parentPath: string): Promise<void>;
  deleteEntry(rootUri: string, path: string): Promise<void>;
}

export const hayloftFiles = requireNativeModule<HayloftFilesModule>('HayloftFiles');
