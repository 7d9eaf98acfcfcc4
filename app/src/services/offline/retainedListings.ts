import type { SessionCore } from '../createSessionCore';
import { getFolderListKey } from '../entries/listSources';

/**
 * Returns the keys of the listings that the metadata cache must not evict: My Files, everything
 * that leads to an offline file, and the folders that only a queued write has created so far.
 */
export async function listRetainedKeys({
  account,
  offlineIndex,
  writeQueue,
}: Pick<SessionCore, 'account' | 'offlineIndex' | 'writeQueue'>): Promise<Set<string>> {
  await offlineIndex.waitUntilLoaded();
  const folderIds = [account.rootFolderId];
  for (const { entry, ancestorIds } of offlineIndex.listRecords()) {
    if (entry.isFolder) folderIds.push(entry.id);
    folderIds.push(...(ancestorIds ?? []));
  }
  for (const operation of writeQueue.getOperations()) {
    if (operation.type === 'createFolder')
      folderIds.push(operation.folder.id, operation.folder.parentId);
  }
  return new Set(folderIds.map(getFolderListKey));
}
