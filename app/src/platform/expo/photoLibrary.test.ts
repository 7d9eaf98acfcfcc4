import { getPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { hayloftPhotos } from './hayloftPhotos';
import { photoLibrary } from './photoLibrary';

const mockAssets = [
  {
    id: 'a',
    mediaType: 'image',
    albumId: 'camera',
    filename: 'a.jpg',
    creationTime: 1,
    modificationTime: 2,
  },
  { id: 'b', mediaType: 'video', albumId: 'camera' },
  { id: 'c', mediaType: 'audio', albumId: 'music' },
  { id: 'd', mediaType: 'image', albumId: 'downloads' },
];

jest.mock('./hayloftPhotos', () => ({
  hayloftPhotos: { exportFiles: jest.fn(async () => []), cancelExport: jest.fn(async () => {}) },
}));
jest.mock('expo-media-library/legacy', () => ({}));
jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { IMAGE: 'image', VIDEO: 'video' },
  getPermissionsAsync: jest.fn(),
  Album: jest.fn((id) => ({ id })),
  Query: class {
    assets = mockAssets;
    within = (field, values) =>
      Object.assign(this, { assets: this.assets.filter((asset) => values.includes(asset[field])) });
    album = ({ id }) => this.within('albumId', [id]);
    offset = (startIndex) => Object.assign(this, { startIndex });
    limit = (maxCount) => Object.assign(this, { maxCount });
    exeForMetadata = async () => this.assets.slice(this.startIndex).slice(0, this.maxCount);
  },
}));

const QUERY = { albumId: null, includesVideos: true, offset: 0, limit: 10 };

it.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'denied' }, 'denied'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
])('reports %j as %s', async (response, expectedPermission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);

  expect(await photoLibrary.getPermission()).toBe(expectedPermission);
});

it.each([
  ['photos and videos, but no audio', {}, ['a', 'b', 'd']],
  ['only photos', { includesVideos: false }, ['a', 'd']],
  ['one album', { albumId: 'camera' }, ['a', 'b']],
  ['one page', { offset: 1, limit: 1 }, ['b']],
])('lists %s', async (_description, overrides, expectedIds) => {
  const assets = await photoLibrary.listAssets({ ...QUERY, ...overrides });

  expect(assets.map((asset) => asset.id)).toEqual(expectedIds);
});

it('returns the name and times of an asset', async () => {
  expect(await photoLibrary.listAssets(QUERY)).toContainEqual({
    id: 'a',
    name: 'a.jpg',
    capturedAtMs: 1,
    modifiedAtMs: 2,
  });
});

it('lists an asset that has neither a name nor times', async () => {
  expect(await photoLibrary.listAssets(QUERY)).toContainEqual({
    id: 'd',
    name: 'Untitled',
    capturedAtMs: null,
    modifiedAtMs: null,
  });
});

it('cancels an aborted export on iOS only', async () => {
  const controller = new AbortController();
  const files = photoLibrary.exportFiles('a', 'file:///staging', controller.signal);

  controller.abort();
  await files;

  expect(hayloftPhotos.cancelExport).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
