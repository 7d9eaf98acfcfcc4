import type { SessionCore } from '../createSessionCore';
import { getFolderListKey } from '../entries/listSources';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import { TEAM_FOLDER_SOURCE } from '../teamFolders/teamFolderSource';

/**
 * Returns the keys of the listings that the metadata cache must not evict: the top-level lists, every
 * folder that leads to an offline file, and the folders that only a queued write has created.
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
  return new Set([
    TEAM_FOLDER_SOURCE.key,
    SHARED_WITH_ME_SOURCE.key,
    ...folderIds.map(getFolderListKey),
  ]);
}
