import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import type { FileTransport } from '../files';

/**
 * On iOS, a request in the background session survives the suspension of the app. That session
 * delays a request that starts while the app is in the background, and it crashes on a missing
 * file, which another app can cause at any time in a picked directory. Android has no sessions.
 */
function selectSessionType(fileUri: string): 'background' | 'foreground' {
  const isAppFile = [Paths.document, Paths.cache].some(({ uri }) => fileUri.startsWith(uri));
  return isAppFile && AppState.currentState !== 'background' ? 'background' : 'foreground';
}

export const fileTransport: FileTransport = {
  async uploadFile({ url, method, fileUri, headers, signal, onProgress }) {
    const file = new File(fileUri);
    if (!file.exists) throw new Error(`File ${fileUri} does not exist`);
    const task = file.createUploadTask(url, {
      httpMethod: method,
      headers,
      signal,
      sessionType: selectSessionType(fileUri),
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return task.uploadAsync().finally(() => task.release());
  },

  async downloadFile({ url, fileUri, headers, signal, onProgress }) {
    const task = File.createDownloadTask(url, new File(fileUri), {
      headers,
      signal,
      sessionType: selectSessionType(fileUri),
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await task.downloadAsync().finally(() => task.release());
  },
};
