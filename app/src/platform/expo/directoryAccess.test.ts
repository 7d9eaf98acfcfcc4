import { Directory } from 'expo-file-system';
import { directoryAccess } from './directoryAccess';

jest.mock('./hayloftFiles', () => ({
  hayloftFiles: {
    createBookmark: async (uri) => (uri.includes('cloud') ? null : `bookmark of ${uri}`),
    openBookmark: async (bookmark) => ({ bookmark, rootUri: 'file:///resolved', name: 'Notes' }),
    getFileUri: async (rootUri, path) => `${rootUri}/${path}`,
  },
}));

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'returns null when the picker rejects with %s',
  async (code) => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await directoryAccess.pickDirectory()).toBeNull();
  },
);

it('refuses a directory of an unsupported provider', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri: 'content://cloud/tree/1' });

  await expect(directoryAccess.pickDirectory()).rejects.toThrow("this phone's storage");
});

it('addresses files below the URI to which the bookmark resolves', async () => {
  const directory = await directoryAccess.openDirectory('bookmark');

  expect(await directory.getFileUri('a/b.txt')).toBe('file:///resolved/a/b.txt');
});
