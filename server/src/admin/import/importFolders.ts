import { addNameSuffix } from '@hayloft/contract/names';
import type { Database } from '../../database/connection';
import { hasErrorCode, RequestError } from '../../errors';
import { getOrCreateFolder } from '../../sync/writeService';
import type { ImportRequest } from './planImport';
import type { SourceItem } from './scanSource';

/** The folder id of each imported directory. The key of the source directory itself is null. */
export type FolderIds = Map<SourceItem | null, string>;

/** Merges each directory into an existing folder of the same name. */
export async function importFolders(
  database: Database,
  request: ImportRequest,
  directories: SourceItem[],
): Promise<FolderIds> {
  const { userId, onNotice } = request;
  let destinationId = request.rootId;
  for (const name of request.destinationNames) {
    destinationId = (await resolveFolder(database, userId, destinationId, name)).id;
  }

  const folderIds: FolderIds = new Map([[null, destinationId]]);
  for (const directory of directories) {
    const { path, name, parent } = directory;
    const parentId = folderIds.get(parent);
    if (!parentId) continue;
    try {
      const folder = await resolveFolder(database, userId, parentId, name);
      if (folder.name !== name) onNotice({ type: 'renamed', path, detail: folder.name });
      folderIds.set(directory, folder.id);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      onNotice({ type: 'failed', path, detail: error.message });
    }
  }
  return folderIds;
}

/** Continues with "name (1)", "name (2)", … while a file has the name. */
async function resolveFolder(
  database: Database,
  userId: string,
  parentId: string,
  name: string,
): Promise<{ id: string; name: string }> {
  for (let index = 0; ; index++) {
    const candidate = index === 0 ? name : addNameSuffix({ name, isFolder: true }, ` (${index})`);
    try {
      return await database
        .transaction()
        .execute((transaction) =>
          getOrCreateFolder(transaction, userId, { parentId, name: candidate }),
        );
    } catch (error) {
      if (!hasErrorCode(error, 'name_taken')) throw error;
    }
  }
}
