import type { FileEntry } from '@hayloft/contract/entries';
import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import { fetchEntries } from '@/api/entries';
import type { Listing } from '@/database/MetadataCache';
import type { SessionCore } from '../createSessionCore';
import { createFolderSource, type ListSource } from '../entries/listSources';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import { TEAM_FOLDER_SOURCE } from '../teamFolders/teamFolderSource';

/** Saves the whole folder in the metadata cache. Returns null on failure. */
export function cacheFolderListing(
  session: SessionCore,
  folderId: string,
): Promise<Listing | null> {
  return cacheListing(session, getFolderSource(session, folderId));
}

/**
 * Caches the lists through which the user reaches `pinnedEntries`, for each entry whose path is new
 * or has changed. Ancestors that `entriesById` lacks are fetched and added to it.
 */
export async function cacheAncestorListings(
  session: SessionCore,
  pinnedEntries: FileEntry[],
  entriesById: Map<string, FileEntry>,
): Promise<void> {
  const { offlineIndex } = session;
  await fetchMissingAncestors(session, entriesById);

  const listingsByKey = new Map<string, Listing | null>();
  for (const entry of pinnedEntries) {
    const ancestors = listAncestors(entry, entriesById);
    const ancestorIds = ancestors.map((ancestor) => ancestor.id);
    if (offlineIndex.getRecord(entry.id)?.ancestorIds?.join() === ancestorIds.join()) continue;

    const sources = [
      ...ancestorIds.map((folderId) => getFolderSource(session, folderId)),
      ...listTopLevelSources(session, ancestors.at(-1) ?? entry),
    ];
    for (const source of sources) {
      if (!listingsByKey.has(source.key))
        listingsByKey.set(source.key, await cacheListing(session, source));
    }
    if (sources.every((source) => listingsByKey.get(source.key)))
      await offlineIndex.updateRecords(
        [entry.id],
        (record) => record && { ...record, ancestorIds },
      );
  }
}

async function cacheListing(
  { listLoader, catalog }: SessionCore,
  source: ListSource,
): Promise<Listing | null> {
  const listing = await listLoader.loadAllPages(source);
  await catalog.flushCache();
  return listing;
}

/** Sends one request per level of the tree. */
async function fetchMissingAncestors(
  { api }: SessionCore,
  entriesById: Map<string, FileEntry>,
): Promise<void> {
  let entries = [...entriesById.values()];
  while (entries.length > 0) {
    const parentIds = new Set(entries.flatMap((entry) => entry.parentId ?? []));
    entries = await fetchEntries(
      api,
      [...parentIds].filter((parentId) => !entriesById.has(parentId)),
    );
    for (const entry of entries) entriesById.set(entry.id, entry);
  }
}

/** Innermost first. */
function listAncestors(entry: FileEntry, entriesById: Map<string, FileEntry>): FileEntry[] {
  const ancestors: FileEntry[] = [];
  let parent = entriesById.get(entry.parentId ?? '');
  // A move between two requests can form a cycle.
  while (parent && !ancestors.includes(parent)) {
    ancestors.push(parent);
    parent = entriesById.get(parent.parentId ?? '');
  }
  return ancestors;
}

/** Returns the list that shows `topEntry`, or none for My Files. */
function listTopLevelSources({ account }: SessionCore, topEntry: FileEntry): ListSource[] {
  if (topEntry.id === account.rootFolderId) return [];
  return [topEntry.ownerId === topEntry.id ? TEAM_FOLDER_SOURCE : SHARED_WITH_ME_SOURCE];
}

function getFolderSource({ folderPrefsStore }: SessionCore, folderId: string): ListSource {
  return createFolderSource(folderId, folderPrefsStore.getState()[folderId] ?? DEFAULT_SORT_ORDER);
}
