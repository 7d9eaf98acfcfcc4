import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import type { FileTransport } from '../files';

/**
 * On iOS, a request in the background session survives the suspension of the app. That session
 * delays a request that starts while the app is in the background. Android has no sessions.
 */
function selectSessionType(continuesWhenSuspended = false): 'background' | 'foreground' {
  return continuesWhenSuspended && AppState.currentState !== 'background'
    ? 'background'
    : 'foreground';
}

export const fileTransport: FileTransport = {
  async uploadFile({ url, method, fileUri, headers, continuesWhenSuspended, signal, onProgress }) {
    const file = new File(fileUri);
    // The background session crashes the app on a missing file.
    if (!file.exists) throw new Error(`File ${fileUri} does not exist`);
    const task = file.createUploadTask(url, {
      httpMethod: method,
      headers,
      signal,
      sessionType: selectSessionType(continuesWhenSuspended),
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return task.uploadAsync().finally(() => task.release());
  },

  async downloadFile({ url, fileUri, headers, continuesWhenSuspended, signal, onProgress }) {
    const task = File.createDownloadTask(url, new File(fileUri), {
      headers,
      signal,
      sessionType: selectSessionType(continuesWhenSuspended),
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await task.downloadAsync().finally(() => task.release());
  },
};
