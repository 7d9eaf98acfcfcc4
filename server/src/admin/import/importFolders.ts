import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@hayloft/contract/arrays';
import { addNameSuffix } from '@hayloft/contract/names';
import type { Database } from '../../database/connection';
import { createFolders } from '../../entries/service';
import { hasErrorCode, RequestError } from '../../errors';
import { getOrCreateFolder } from '../../sync/writeService';
import type { ImportRequest } from './planImport';
import type { SourceItem } from './scanSource';

/** Bounds how long one transaction locks the root. */
const MAX_BATCH_FOLDERS = 500;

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

  async function createBatch(parentId: string, batch: SourceItem[]): Promise<void> {
    const folders = batch.map((directory) => ({
      id: randomUUID(),
      name: directory.name,
      directory,
    }));
    await database
      .transaction()
      .execute((transaction) => createFolders(transaction, userId, parentId, folders));
    for (const { id, directory } of folders) folderIds.set(directory, id);
  }

  async function mergeDirectory(parentId: string, directory: SourceItem): Promise<void> {
    const { path, name } = directory;
    try {
      const folder = await resolveFolder(database, userId, parentId, name);
      if (folder.name !== name) onNotice({ type: 'renamed', path, detail: folder.name });
      folderIds.set(directory, folder.id);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      onNotice({ type: 'failed', path, detail: error.message });
    }
  }

  for (const [parent, siblings] of groupByParent(directories)) {
    const parentId = folderIds.get(parent);
    if (!parentId) continue;
    for (const batch of splitIntoChunks(siblings, MAX_BATCH_FOLDERS)) {
      try {
        await createBatch(parentId, batch);
      } catch (error) {
        // A refusal, such as that of a taken name, has rolled the whole batch back.
        if (!(error instanceof RequestError)) throw error;
        for (const directory of batch) await mergeDirectory(parentId, directory);
      }
    }
  }
  return folderIds;
}

/** Keeps the order of `directories`, so the group of a parent precedes that of its children. */
function groupByParent(directories: SourceItem[]): Map<SourceItem | null, SourceItem[]> {
  const groups = new Map<SourceItem | null, SourceItem[]>();
  for (const directory of directories) {
    const siblings = groups.get(directory.parent) ?? [];
    siblings.push(directory);
    groups.set(directory.parent, siblings);
  }
  return groups;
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
