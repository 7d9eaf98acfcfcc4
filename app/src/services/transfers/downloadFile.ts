import { MIB } from '@hayloft/contract/limits';
import { ApiError, isConnectionError } from '@/api/ApiError';
import { fetchEntry, getContentUrl } from '@/api/entries';
import type { RemoteContent } from '@/database/transferRepository';
import { joinUri } from '@/utils/uris';
import { createStagingUri } from './createStagingUri';
import { requireFreeSpace } from './freeSpace';
import type { TransferOrigin } from './TransferScheduler';
import { runChunkRequest, type TransferAttempt, type TransferEnvironment } from './transport';

const CHUNK_BYTES = 32 * MIB;

export interface Download {
  content: RemoteContent;
  /**
   * A file in one of the app's directories, written only when it is complete and verified. Partial
   * data waits beside it, so two downloads of one revision need different directories.
   */
  destinationUri: string;
  /** Replaces the URL of the file's own bytes, for a rendered preview that `content` describes. */
  url?: string;
}

/** Downloads in ranges, because a native download task cannot resume after the app has ended. */
export async function downloadFile(
  environment: TransferEnvironment,
  download: Download,
  origin: TransferOrigin,
  attempt: TransferAttempt,
): Promise<void> {
  const { content, destinationUri } = download;
  const { fileSystem } = environment.platform;
  const directoryUri = destinationUri.slice(0, destinationUri.lastIndexOf('/'));
  const partialUri = joinUri(directoryUri, `.${content.revision}.partial`);
  const chunkUri = await createStagingUri(environment.platform, environment.stagingDirectory);
  await fileSystem.createDirectory(directoryUri);

  try {
    let partialBytes = await fileSystem.getFileSize(partialUri);
    while (partialBytes === null || partialBytes < content.sizeBytes) {
      const offset = partialBytes ?? 0;
      await requireFreeSpace(fileSystem, content.sizeBytes - offset, origin);
      const length = await downloadChunk(environment, download, { offset, chunkUri }, attempt);
      // A proxy that ignores Range answers with the whole file.
      if (partialBytes === null || length === content.sizeBytes)
        await fileSystem.moveFile(chunkUri, partialUri);
      else await fileSystem.appendRange(chunkUri, { offset: 0, length }, partialUri);
      if (length === 0) break;
      partialBytes = await fileSystem.getFileSize(partialUri);
    }
  } finally {
    await fileSystem.deleteFile(chunkUri);
  }

  if ((await fileSystem.computeSha256(partialUri)) !== content.sha256) {
    await fileSystem.deleteFile(partialUri);
    throw new ApiError('unexpected_response', 'The file was damaged on its way to this phone');
  }
  await fileSystem.moveFile(partialUri, destinationUri);
}

/** Returns the number of bytes written to `chunkUri`. */
async function downloadChunk(
  environment: TransferEnvironment,
  { content: { fileId, revision, sizeBytes }, url }: Download,
  { offset, chunkUri }: { offset: number; chunkUri: string },
  attempt: TransferAttempt,
): Promise<number> {
  const { api, platform } = environment;
  const headers = api.getAuthHeaders();
  if (sizeBytes > 0) headers.Range = `bytes=${offset}-${offset + CHUNK_BYTES - 1}`;
  const request = { url: url ?? getContentUrl(api, fileId, revision), fileUri: chunkUri, headers };

  try {
    await runChunkRequest(environment, attempt, offset, (control) =>
      platform.fileTransport.downloadFile({ ...request, ...control }),
    );
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    // A native download hides the HTTP status. This request throws for a 401, a 404 or an outage.
    await fetchEntry(api, fileId);
    throw new ApiError(
      'unreachable',
      "The download didn't finish. Check this phone's connection and free space.",
    );
  }
  return (await platform.fileSystem.getFileSize(chunkUri)) ?? 0;
}
