import { File } from 'expo-file-system';
import type { FileTransport } from '../files';

export const fileTransport: FileTransport = {
  async uploadFile({ url, method, fileUri, headers, signal, onProgress }) {
    const task = new File(fileUri).createUploadTask(url, {
      httpMethod: method,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return task.uploadAsync().finally(() => task.release());
  },

  async downloadFile({ url, fileUri, headers, signal, onProgress }) {
    const task = File.createDownloadTask(url, new File(fileUri), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await task.downloadAsync().finally(() => task.release());
  },
};
