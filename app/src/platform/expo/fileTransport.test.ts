import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { joinUri } from '@/utils/uris';
import { fileTransport } from './fileTransport';

const REQUEST = { url: 'https://nas.test/uploads/1', fileUri: joinUri(Paths.cache.uri, 'chunk') };

const task = { uploadAsync: jest.fn(), async downloadAsync() {}, release: jest.fn() };
const createUploadTask = jest.spyOn(File.prototype, 'createUploadTask').mockReturnValue(task);
const createDownloadTask = jest.spyOn(File, 'createDownloadTask').mockReturnValue(task);

beforeAll(() => new File(REQUEST.fileUri).create());

beforeEach(() => {
  jest.clearAllMocks();
  task.uploadAsync.mockResolvedValue({ status: 204, body: '' });
});

describe.each([
  [true, 'active', 'background'],
  [true, 'background', 'foreground'],
  [false, 'active', 'foreground'],
])(
  'with continuesWhenSuspended %s in app state %s',
  (continuesWhenSuspended, appState, expectedType) => {
    beforeEach(() => {
      AppState.currentState = appState;
    });

    it(`uploads in the ${expectedType} session`, async () => {
      await fileTransport.uploadFile({ ...REQUEST, continuesWhenSuspended });

      expect(createUploadTask.mock.lastCall[1].sessionType).toBe(expectedType);
    });

    it(`downloads in the ${expectedType} session`, async () => {
      await fileTransport.downloadFile({ ...REQUEST, continuesWhenSuspended });

      expect(createDownloadTask.mock.lastCall[2].sessionType).toBe(expectedType);
    });
  },
);

it('rejects a missing file before the native task can crash on it', async () => {
  const result = fileTransport.uploadFile({
    ...REQUEST,
    fileUri: joinUri(Paths.cache.uri, 'missing'),
  });

  await expect(result).rejects.toThrow('does not exist');
  expect(createUploadTask).not.toHaveBeenCalled();
});

it('releases the native task after a failure', async () => {
  task.uploadAsync.mockRejectedValue(new Error('Connection reset'));

  await expect(fileTransport.uploadFile(REQUEST)).rejects.toThrow('Connection reset');
  expect(task.release).toHaveBeenCalled();
});
