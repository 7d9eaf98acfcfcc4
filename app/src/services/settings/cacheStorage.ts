import type { Transfer } from '@/database/transferRepository';
import { joinUri } from '@/utils/uris';
import type { Session } from '../createSession';

/** Returns the space that `clearCache` frees. */
export async function getCacheBytes(session: Session): Promise<number> {
  const { catalog, directories, metadataCache, platform } = session;
  const { fileSystem } = platform;
  await catalog.flushCache();
  // The image cache reports no size. It is what the cache directory holds beside the account's own.
  const imageBytes =
    (await fileSystem.getDirectorySize(joinUri(fileSystem.cacheDirectory))) -
    (await fileSystem.getDirectorySize(directories.cache));

  let downloadBytes = 0;
  for (const download of listFinishedDownloads(session))
    downloadBytes +=
      (await fileSystem.getFileSize(session.userTransfers.getDownloadUri(download))) ?? 0;
  return Math.max(imageBytes, 0) + downloadBytes + (await metadataCache.getEvictableBytes());
}

/** Keeps offline files, the listings that lead to them, and all work that is not finished. */
export async function clearCache(session: Session): Promise<void> {
  const { catalog, metadataCache, platform, userTransfers } = session;
  await catalog.flushCache();
  await metadataCache.evictAllListings();
  for (const download of listFinishedDownloads(session))
    await userTransfers.removeTransfer(download);
  await platform.imageCache.clearImages();
  await platform.fileProvider.evictCopies();
}

function listFinishedDownloads({ userTransfers }: Session): Transfer[] {
  return userTransfers.store
    .getState()
    .transfers.filter(
      ({ request, status }) => request.direction === 'download' && status === 'done',
    );
}
