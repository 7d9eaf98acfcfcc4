import { MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import type { ApiClient } from '@/api/ApiClient';
import { fetchEntry, fetchFolderPage } from '@/api/entries';
import type { RemoteListing } from '@/database/SyncCacheRepository';
import { hasErrorCode, UserFacingError } from '@/utils/errors';
import { joinPath } from '@/utils/paths';
import type { RunContext } from '../RunContext';
import type { ExcludedEntry, RemoteEntry, RemoteFolder } from '../syncEntries';
import { fitsLocalNameLimit, isTemporaryName } from '../syncNames';

const LISTING_CONCURRENCY = 4;
const FOLDER_MISSING_MESSAGE =
  'The folder on your server was deleted, or you no longer have access to it. The files on this phone are kept.';

export async function fetchTreeVersion({ session, task }: RunContext): Promise<string> {
  const { treeVersion } = await fetchEntry(session.api, task.remoteFolderId).catch(
    (error: unknown) => {
      throw hasErrorCode(error, 'not_found') ? new UserFacingError(FOLDER_MISSING_MESSAGE) : error;
    },
  );
  if (!treeVersion) throw new TypeError(`remoteFolderId ${task.remoteFolderId} is not a folder`);
  return treeVersion;
}

/**
 * Returns everything below the task's folder, and requests only the folders whose `treeVersion`
 * differs from the cached one. `treeVersion` must have been fetched after the task's last write.
 */
export async function scanRemoteFolder(
  { session, task, cache, lease }: Pick<RunContext, 'session' | 'task' | 'cache' | 'lease'>,
  treeVersion: string,
): Promise<(RemoteEntry | ExcludedEntry)[]> {
  const cachedListings = await cache.getListingsByFolderId();
  const entries: (RemoteEntry | ExcludedEntry)[] = [];
  const visitedIds = new Set([task.remoteFolderId]);
  const unlistedFolders: RemoteFolder[] = [
    { type: 'directory', path: '', id: task.remoteFolderId, treeVersion },
  ];

  async function getListing(folder: RemoteFolder): Promise<RemoteListing> {
    const cachedListing = cachedListings.get(folder.id);
    if (cachedListing?.treeVersion === folder.treeVersion) return cachedListing;
    const listing = await fetchListing(session.api, folder.id);
    await cache.saveListing(folder.id, listing);
    return listing;
  }

  async function collectChildren(folder: RemoteFolder): Promise<void> {
    try {
      for (const child of (await getListing(folder)).children) {
        const path = joinPath(folder.path, child.name);
        // An entry that is moved during the scan can appear in two listings.
        const entry = visitedIds.has(child.id) ? deferPath(path) : createEntry(path, child);
        visitedIds.add(child.id);
        entries.push(entry);
        if (entry.type === 'directory') unlistedFolders.push(entry);
      }
    } catch (error) {
      if (folder.path === '' || !hasErrorCode(error, 'not_found')) throw error;
      entries.push(deferPath(folder.path));
    }
  }

  while (unlistedFolders.length > 0) {
    await lease.processItems(unlistedFolders.splice(0), LISTING_CONCURRENCY, collectChildren);
  }
  await cache.deleteListings([...cachedListings.keys()].filter((id) => !visitedIds.has(id)));
  return entries;
}

async function fetchListing(api: ApiClient, folderId: string): Promise<RemoteListing> {
  const query = { sortField: 'name', sortDir: 'asc', limit: MAX_PAGE_SIZE } as const;
  const listing: RemoteListing = { treeVersion: null, children: [] };
  let cursor: string | undefined;
  do {
    const page = await fetchFolderPage(api, folderId, { ...query, cursor });
    // With the version of the first page, a write between two pages invalidates the listing.
    listing.treeVersion ??= page.folder.treeVersion;
    for (const { id, name, sizeBytes, revision, sha256, treeVersion } of page.entries) {
      listing.children.push({ id, name, sizeBytes, revision, sha256, treeVersion });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return listing;
}

function createEntry(
  path: string,
  { id, name, sizeBytes, revision, sha256, treeVersion }: RemoteListing['children'][number],
): RemoteEntry | ExcludedEntry {
  if (isTemporaryName(name)) return { type: 'excluded', path, reason: null };
  if (!fitsLocalNameLimit(name))
    return { type: 'excluded', path, reason: 'The name is too long for this phone' };
  if (treeVersion) return { type: 'directory', path, id, treeVersion };
  if (revision && sha256) return { type: 'file', path, id, revision, sha256, sizeBytes };
  throw new TypeError(`Entry ${id} has neither a treeVersion nor content`);
}

function deferPath(path: string): ExcludedEntry {
  return { type: 'excluded', path, reason: null, isPending: true };
}
