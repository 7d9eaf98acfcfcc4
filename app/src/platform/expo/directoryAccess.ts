import { Directory } from 'expo-file-system';
import { hasErrorCode, UserFacingError } from '@/utils/errors';
import type { DirectoryAccess, PickedDirectory } from '../directories';
import { hayloftFiles } from './hayloftFiles';

/** The codes of Android and iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    const bookmark = await hayloftFiles.createBookmark(uri);
    if (!bookmark)
      throw new UserFacingError("Choose a folder in this phone's storage or on its memory card");
    return await openDirectory(bookmark);
  } catch (error) {
    if (CANCELLATION_CODES.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}

async function openDirectory(bookmark: string): Promise<PickedDirectory> {
  const { rootUri, ...description } = await hayloftFiles.openBookmark(bookmark);
  return {
    ...description,
    listEntries: () => hayloftFiles.listDirectory(rootUri),
    getEntry: async (path) => (await hayloftFiles.getEntry(rootUri, path)) ?? null,
    getFileUri: (path) => hayloftFiles.getFileUri(rootUri, path),
    importFile: (sourceUri, path) => hayloftFiles.importFile(rootUri, sourceUri, path),
    createDirectory: (path) => hayloftFiles.createDirectory(rootUri, path),
    renameEntry: (path, name) => hayloftFiles.renameEntry(rootUri, path, name),
    moveEntry: (path, parentPath) => hayloftFiles.moveEntry(rootUri, path, parentPath),
    deleteEntry: (path) => hayloftFiles.deleteEntry(rootUri, path),
  };
}

export const directoryAccess: DirectoryAccess = {
  pickDirectory,
  openDirectory,
  releaseDirectory: (bookmark) => hayloftFiles.releaseBookmark(bookmark),
};
