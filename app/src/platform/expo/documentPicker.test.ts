import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { joinUri } from '@/utils/uris';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { hayloftFiles } from './hayloftFiles';

jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./hayloftFiles', () => ({ hayloftFiles: { copyDocument: jest.fn() } }));

const ASSET = {
  uri: joinUri(fileSystem.documentDirectory, 'picked'),
  name: 'Lease.pdf',
  lastModified: 1000,
};
const UNREADABLE_ASSET = {
  uri: joinUri(fileSystem.documentDirectory, 'missing'),
  name: 'Film.mp4',
};

jest.mocked(hayloftFiles.copyDocument).mockImplementation(async (sourceUri, destinationUri) => {
  // A copy that fails leaves an incomplete file.
  await fileSystem.writeText(destinationUri, '');
  await fileSystem.writeText(destinationUri, await fileSystem.readText(sourceUri));
});

beforeEach(() => fileSystem.writeText(ASSET.uri, 'content'));

function pickAssets(assets) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: assets === null, assets });
  return documentPicker.pickFiles({ allowsMultiple: true });
}

it('returns no files when the user cancels', async () => {
  expect(await pickAssets(null)).toEqual([]);
});

it('keeps the name and modification time of a picked file', async () => {
  expect(await pickAssets([ASSET])).toMatchObject([{ name: 'Lease.pdf', modifiedAtMs: 1000 }]);
});

it('returns a copy in the cache directory', async () => {
  const [file] = await pickAssets([ASSET]);

  expect(file.uri).toContain(fileSystem.cacheDirectory);
  expect(await fileSystem.readText(file.uri)).toBe('content');
});

it("removes the picker's own copy on iOS, and keeps the original on Android", async () => {
  await pickAssets([ASSET]);

  expect(await fileSystem.getFileSize(ASSET.uri)).toBe(
    Platform.OS === 'ios' ? null : 'content'.length,
  );
});

it('names an unreadable document in its error', async () => {
  await expect(pickAssets([ASSET, UNREADABLE_ASSET])).rejects.toThrow("Couldn't read “Film.mp4”");
});

it('leaves no copy in the cache when one document is unreadable', async () => {
  const initialNames = await fileSystem.listNames(fileSystem.cacheDirectory);

  await Promise.allSettled([pickAssets([ASSET, UNREADABLE_ASSET])]);

  expect(await fileSystem.listNames(fileSystem.cacheDirectory)).toEqual(initialNames);
});
