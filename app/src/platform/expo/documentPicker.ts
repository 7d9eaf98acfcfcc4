import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { UserFacingError } from '@/utils/errors';
import { joinUri } from '@/utils/uris';
import type { DocumentPicker, PickedFile } from '../files';
import { fileSystem } from './fileSystem';
import { hayloftFiles } from './hayloftFiles';

/** On iOS, `pickedUri` is already a copy, which only the system would delete. */
function importDocument(pickedUri: string, destinationUri: string): Promise<void> {
  return Platform.OS === 'ios'
    ? fileSystem.moveFile(pickedUri, destinationUri)
    : hayloftFiles.copyDocument(pickedUri, destinationUri);
}

/** Imports all of `files`, or none. */
async function importToCache(files: PickedFile[]): Promise<PickedFile[]> {
  const copies: PickedFile[] = [];
  for (const file of files) {
    const copy = { ...file, uri: joinUri(fileSystem.cacheDirectory, randomUUID()) };
    copies.push(copy);
    try {
      await importDocument(file.uri, copy.uri);
    } catch (cause) {
      for (const { uri } of copies) await fileSystem.deleteFile(uri);
      throw new UserFacingError(
        `Couldn't read “${file.name}”. Check this phone's connection and free space.`,
        { cause },
      );
    }
  }
  return copies;
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    // On Android the library copies on the main thread, which freezes the app for a large file.
    const result = await getDocumentAsync({
      multiple: allowsMultiple,
      copyToCacheDirectory: false,
    });
    if (result.canceled) return [];
    const files = result.assets.map(({ uri, name, lastModified }) => ({
      uri,
      name,
      modifiedAtMs: lastModified,
    }));
    return importToCache(files);
  },
};
