import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileSystem } from '../files';
import { hayloftFiles } from './hayloftFiles';

export const fileSystem: FileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async getDirectorySize(uri) {
    const directory = new Directory(uri);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((item) => item.name) : [];
  },

  readText: (uri) => new File(uri).text(),

  async writeText(uri, text) {
    new File(uri).write(text);
  },

  async createDirectory(uri) {
    new Directory(uri).create({ intermediates: true, idempotent: true });
  },

  async excludeFromBackup(directoryUri) {
    // On Android, allowBackup is off for the whole app.
    if (Platform.OS === 'ios') await hayloftFiles.excludeFromBackup(directoryUri);
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
  },

  appendRange: (sourceUri, { offset, length }, destinationUri) =>
    hayloftFiles.appendRange(sourceUri, offset, length, destinationUri),

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },

  computeSha256: (uri) => hayloftFiles.computeSha256(uri),
};
