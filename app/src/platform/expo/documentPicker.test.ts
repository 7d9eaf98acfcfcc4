import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { hayloftFiles } from './hayloftFiles';

jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./hayloftFiles', () => ({ hayloftFiles: { copyDocument: jest.fn() } }));

function pickAssets(assets) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: assets === null, assets });
  return documentPicker.pickFiles({ allowsMultiple: true });
}

it('returns no files when the user cancels', async () => {
  expect(await pickAssets(null)).toEqual([]);
});

it('keeps the name and modification time of a picked file', async () => {
  const asset = { uri: 'file:///cache/1f3a.pdf', name: 'Lease.pdf', lastModified: 1000 };
  const expectedUri = Platform.select({
    ios: asset.uri,
    android: expect.stringContaining(fileSystem.cacheDirectory),
  });

  expect(await pickAssets([asset])).toEqual([
    { uri: expectedUri, name: 'Lease.pdf', modifiedAtMs: 1000 },
  ]);
});

describe('on Android', () => {
  let platformProperty;

  beforeAll(() => {
    platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(hayloftFiles.copyDocument).mockImplementation(async (sourceUri, destinationUri) => {
      await fileSystem.writeText(destinationUri, `content of ${sourceUri}`);
      if (sourceUri === 'content://unreadable') throw new Error('Read failed');
    });
  });
  afterAll(() => platformProperty.restore());

  it('returns a local copy of the document', async () => {
    const [file] = await pickAssets([{ uri: 'content://lease', name: 'Lease.pdf' }]);
    expect(await fileSystem.readText(file.uri)).toBe('content of content://lease');
  });

  it('leaves no copy behind when one document is unreadable', async () => {
    const initialNames = await fileSystem.listNames(fileSystem.cacheDirectory);

    const result = pickAssets([
      { uri: 'content://lease', name: 'Lease.pdf' },
      { uri: 'content://unreadable', name: 'Film.mp4' },
    ]);

    await expect(result).rejects.toThrow("Couldn't read “Film.mp4”");
    expect(await fileSystem.listNames(fileSystem.cacheDirectory)).toEqual(initialNames);
  });
});
