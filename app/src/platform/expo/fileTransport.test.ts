import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { joinUri } from '@/utils/uris';
import { fileTransport } from './fileTransport';

const APP_FILE_URI = joinUri(Paths.cache.uri, 'chunk');
const PICKED_FILE_URI = 'file:///picked/Notes.txt';

const task = { uploadAsync: jest.fn(), release: jest.fn() };
const createUploadTask = jest.spyOn(File.prototype, 'createUploadTask').mockReturnValue(task);

function uploadFile(fileUri) {
  return fileTransport.uploadFile({ url: 'https://nas.test/uploads/1', method: 'PATCH', fileUri });
}

beforeAll(() => {
  for (const uri of [APP_FILE_URI, PICKED_FILE_URI]) new File(uri).create({ intermediates: true });
});

beforeEach(() => {
  jest.clearAllMocks();
  task.uploadAsync.mockResolvedValue({ status: 204, body: '' });
});

it.each([
  [APP_FILE_URI, 'active', 'background'],
  [APP_FILE_URI, 'background', 'foreground'],
  [PICKED_FILE_URI, 'active', 'foreground'],
])('uploads %s in app state %s with the %s session', async (fileUri, appState, expectedType) => {
  AppState.currentState = appState;

  await uploadFile(fileUri);

  expect(createUploadTask.mock.lastCall[1].sessionType).toBe(expectedType);
});

it('rejects a missing file before the native task can crash on it', async () => {
  await expect(uploadFile(joinUri(Paths.cache.uri, 'missing'))).rejects.toThrow('does not exist');
  expect(createUploadTask).not.toHaveBeenCalled();
});

it('releases the native task after a failure', async () => {
  task.uploadAsync.mockRejectedValue(new Error('Connection reset'));

  await expect(uploadFile(APP_FILE_URI)).rejects.toThrow('Connection reset');
  expect(task.release).toHaveBeenCalled();
});
