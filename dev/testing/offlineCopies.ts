import type { FileEntry } from '@hayloft/contract/entries';
import { getFolderListKey } from '@/services/entries/listSources';
import type { TestPhone } from './TestPhone';

/** Resolves when no download of `entries` can make progress. */
export async function makeAvailableOffline(
  phone: TestPhone,
  ...entries: FileEntry[]
): Promise<void> {
  await phone.session.offlineFiles.pinEntries(entries);
  await phone.session.offlineFiles.updateCopies();
}

/** Returns null when the phone has no offline copy of `entry`. */
export async function readOfflineText(phone: TestPhone, entry: FileEntry): Promise<string | null> {
  await phone.session.offlineIndex.waitUntilLoaded();
  const copy = phone.session.offlineIndex.getCopy(entry.id);
  return copy && phone.platform.fileSystem.readText(copy.localPath);
}

/** Returns null when the metadata cache has no listing of the folder. */
export async function listCachedNames(
  phone: TestPhone,
  folderId: string,
): Promise<string[] | null> {
  const listing = await phone.session.metadataCache.readListing(getFolderListKey(folderId));
  return listing && listing.entries.map((entry) => entry.name);
}
