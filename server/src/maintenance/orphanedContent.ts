import type { ServerContext } from '../context';
import { listKnownStorageKeys } from './repository';

/**
 * Removes the content of commits that a crash interrupted more than `minAgeMs` ago. No other file
 * is removed for being unknown to the database, which may have been restored from an older backup.
 */
export async function removeOrphanedContent(
  { database, contentStore }: ServerContext,
  minAgeMs: number,
): Promise<void> {
  for (const pendingContent of await contentStore.listPendingContent(minAgeMs)) {
    const storageKeys = pendingContent.files.map((file) => file.storageKey);
    await contentStore.resolvePendingContent(
      pendingContent,
      await listKnownStorageKeys(database, storageKeys),
    );
  }
}
