import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import { getListKey, serializeManifest, toProviderEntry } from './manifests';
import { deleteIfPresent, getProviderUri, writeIfChanged } from './providerStorage';

const INDEX_FILE_NAME = 'index.json';

/**
 * Makes the published listing equal to the cached one, and returns whether it differed. Pages are
 * named by their hash, so only new ones are written, and the index switches to them in one step.
 */
export async function publishListing(
  { platform, metadataCache }: Pick<SessionCore, 'platform' | 'metadataCache'>,
  listingId: string,
): Promise<boolean> {
  const { fileSystem, fileProvider } = platform;
  const directoryUri = getProviderUri(platform, 'listings', listingId);
  const indexUri = joinUri(directoryUri, INDEX_FILE_NAME);

  const pageTexts: string[] = [];
  const header = await metadataCache.visitChunks(getListKey(listingId), (entries) =>
    pageTexts.push(serializeManifest({ entries: entries.map(toProviderEntry) })),
  );
  if (!header) {
    const wasPublished = await deleteIfPresent(platform, indexUri);
    await fileSystem.deleteDirectory(directoryUri);
    return wasPublished;
  }

  await fileSystem.createDirectory(directoryUri);
  const obsoleteNames = new Set(await fileSystem.listNames(directoryUri));
  const pageNames: string[] = [];
  for (const text of pageTexts) {
    const pageName = `${await platform.hashText(text)}.json`;
    if (!obsoleteNames.has(pageName))
      await fileProvider.writeTextAtomically(joinUri(directoryUri, pageName), text);
    pageNames.push(pageName);
  }
  const hasChanged = await writeIfChanged(platform, indexUri, serializeManifest({ pageNames }));

  for (const name of [INDEX_FILE_NAME, ...pageNames]) obsoleteNames.delete(name);
  for (const name of obsoleteNames) await fileSystem.deleteFile(joinUri(directoryUri, name));
  return hasChanged;
}
