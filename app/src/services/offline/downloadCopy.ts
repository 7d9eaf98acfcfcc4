import type { FileEntry } from '@hayloft/contract/entries';
import { hasOfflinePreview } from '@hayloft/contract/fileTypes';
import { toLocalFileName } from '@hayloft/contract/names';
import type { OfflinePreview } from '@hayloft/contract/previews';
import { createCancelledError } from '@/api/ApiError';
import { fetchOfflinePreview, getOfflinePreviewUrl } from '@/api/previews';
import type { StoredCopy } from '@/database/offlineRepository';
import type { RemoteContent } from '@/database/transferRepository';
import type { SessionCore } from '../createSessionCore';
import type { Download } from '../transfers/downloadFile';
import { getRemoteContent } from '../transfers/remoteContent';

/** The server holds each request for several seconds while it renders. */
const MAX_PREVIEW_REQUESTS = 30;

/** Returns the key in `transferQueue.progressStore` of the download for `entryId`. */
export function getOfflineTransferId(entryId: string): string {
  return `offline/${entryId}`;
}

/** Downloads `entry` and its preview. An older copy stays in use until both are complete. */
export async function downloadCopy(
  session: SessionCore,
  entry: FileEntry,
  signal: AbortSignal,
): Promise<void> {
  const { offlineIndex } = session;
  const content = getRemoteContent(entry);
  const { revision, sha256, sizeBytes } = content;
  const previousCopy = offlineIndex.getRecord(entry.id)?.copy;
  const fileName =
    previousCopy?.revision === revision ? previousCopy.fileName : toLocalFileName(content.name);

  const saveCopy = (preview: StoredCopy['preview']): Promise<void> =>
    offlineIndex.updateRecords([entry.id], (record) =>
      record?.entry.revision === revision && !signal.aborted
        ? { ...record, copy: { revision, sha256, sizeBytes, fileName, preview } }
        : record,
    );

  const destinationUri = offlineIndex.directory.getContentUri(revision, fileName);
  await downloadIfMissing(session, { content, destinationUri }, signal);
  if (!hasOfflinePreview(entry.mime)) return saveCopy('none');
  if (!previousCopy) await saveCopy('pending');
  return saveCopy(await downloadPreview(session, content, signal));
}

async function downloadPreview(
  session: SessionCore,
  content: RemoteContent,
  signal: AbortSignal,
): Promise<StoredCopy['preview']> {
  const { api, connection, offlineIndex } = session;
  try {
    const preview = await waitForPreview(session, content, signal);
    if (preview.status !== 'ready') return preview.status === 'none' ? 'none' : 'postponed';

    const { sizeBytes, sha256, extension } = preview;
    const fileName = `preview${extension}`;
    const download = {
      content: { ...content, sizeBytes, sha256 },
      destinationUri: offlineIndex.directory.getPreviewUri(content.revision, fileName),
      url: getOfflinePreviewUrl(api, content.fileId, content.revision),
    };
    await downloadIfMissing(session, download, signal);
    return { fileName, sizeBytes };
  } catch (error) {
    if (signal.aborted || !connection.isOnline) throw error;
    // The file itself is complete, and another app can open it.
    return 'postponed';
  }
}

async function waitForPreview(
  { api }: SessionCore,
  { fileId, revision }: RemoteContent,
  signal: AbortSignal,
): Promise<OfflinePreview> {
  for (let requestCount = 0; requestCount < MAX_PREVIEW_REQUESTS; requestCount++) {
    if (signal.aborted) throw createCancelledError();
    const preview = await fetchOfflinePreview(api, fileId, revision);
    if (preview.status !== 'pending') return preview;
  }
  return { status: 'pending' };
}

/** A file at the destination is complete, because a download verifies it before moving it there. */
async function downloadIfMissing(
  { platform: { fileSystem }, transferQueue }: SessionCore,
  download: Download,
  signal: AbortSignal,
): Promise<void> {
  const { fileId, sizeBytes } = download.content;
  if ((await fileSystem.getFileSize(download.destinationUri)) === sizeBytes) return;
  await transferQueue.downloadFile(download, {
    id: getOfflineTransferId(fileId),
    origin: 'offline',
    signal,
  });
}
