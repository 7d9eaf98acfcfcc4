import axios from 'axios';
import type { FileTransport, TransportRequest } from '@/platform/files';
import type { FakeFileSystem } from './FakeFileSystem';

/** Sends real HTTP requests for the files of a FakeFileSystem. */
export class FakeFileTransport implements FileTransport {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async uploadFile({
    fileUri,
    onProgress,
    ...request
  }: TransportRequest & { method: string }): Promise<{ status: number; body: string }> {
    const { status, data } = await axios.request<string>({
      ...request,
      data: this.fileSystem.readFile(fileUri).buffer,
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  }

  async downloadFile({ fileUri, onProgress, ...request }: TransportRequest): Promise<void> {
    // On Android, a download that fails can leave an incomplete file.
    this.fileSystem.files.set(fileUri, new Uint8Array());
    const { data } = await axios.request<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    this.fileSystem.writeFile(fileUri, new Uint8Array(data));
  }
}
