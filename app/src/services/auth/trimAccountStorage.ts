import { countAssets } from '@/database/backupAssetRepository';
import { MetadataCache } from '@/database/MetadataCache';
import { hasCopyUnknownToServer } from '@/database/offlineRepository';
import { listSyncTasks } from '@/database/syncTaskRepository';
import { isUnsentUpload, listTransfers } from '@/database/transferRepository';
import type { Platform } from '@/platform/Platform';
import { getTotalCount } from '@/stores/backupStores';
import { Lifetime } from '../Lifetime';
import { OfflineIndex } from '../offline/OfflineIndex';
import { createWriteCollection } from '../writes/WriteQueue';
import type { AccountIdentity } from './Account';
import { deleteAccountStorage, openAccountStorage, type AccountStorage } from './accountStorage';

/**
 * Deletes all data of `account` or, if it has unsent work, only what can be downloaded again.
 * Safe to repeat. The account must have no open session.
 */
export async function trimAccountStorage(
  platform: Platform,
  account: AccountIdentity,
): Promise<void> {
  const lifetime = new Lifetime();
  try {
    const accountStorage = await openAccountStorage(platform, account, lifetime);
    if (await hasUnsentWork(accountStorage)) {
      await deleteDownloadedData(platform, accountStorage);
      return;
    }
  } finally {
    await lifetime.dispose();
  }
  await deleteAccountStorage(platform, account);
}

/** Any sync task or photo backup counts, because only its next run finds what has changed. */
async function hasUnsentWork({ storage, database }: AccountStorage): Promise<boolean> {
  return (
    (await createWriteCollection(storage).loadItems()).length > 0 ||
    (await listTransfers(database)).some(isUnsentUpload) ||
    (await hasCopyUnknownToServer(database)) ||
    (await listSyncTasks(database)).length > 0 ||
    getTotalCount(await countAssets(database)) > 0
  );
}

async function deleteDownloadedData(
  { fileSystem }: Platform,
  { storage, database, directories }: AccountStorage,
): Promise<void> {
  await fileSystem.deleteDirectory(directories.cache);
  await new MetadataCache(storage, async () => new Set()).evictAllListings();

  const offlineIndex = new OfflineIndex(database, fileSystem, directories.offline);
  await offlineIndex.waitUntilLoaded();
  await offlineIndex.updateRecords(offlineIndex.tree.records.keys(), (record) =>
    record?.isUnknownToServer ? record : undefined,
  );
}
