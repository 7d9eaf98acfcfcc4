import type { FileEntry } from '@hayloft/contract/entries';
import { MAX_FOLDER_DEPTH } from '@hayloft/contract/limits';
import type { ListingHeader } from '@/database/MetadataCache';
import { parseFolderListKey } from '../entries/listSources';
import { applyOperations } from '../entries/visibleEntries';
import type { WriteOperation } from '../writes/operations';

export interface SearchMatch {
  /** The last known server state. */
  cachedEntry: FileEntry;
  /** The entry's folder after the pending writes. */
  parentId: string | null;
}

/**
 * Collects the matches of one search. Listings must be added newest first: they can disagree, and
 * the newest one that knows about an entry decides its name and whether it still exists.
 */
export class CacheScan {
  readonly matches: SearchMatch[] = [];
  private readonly seenIds = new Set<string>();
  /** Null for a folder that is deleted. */
  private readonly foldersById = new Map<string, FileEntry | null>();
  /** The parent ids that paths reveal, for folders that are in no cached listing. */
  private readonly parentIdsFromPaths = new Map<string, string>();
  private readonly completeFolderIds = new Set<string>();

  constructor(
    private readonly isMatch: (entry: FileEntry) => boolean,
    private readonly operations: WriteOperation[],
  ) {
    // A folder that a pending write creates is not yet in its parent's listing.
    this.addEntries(
      operations.flatMap((operation) =>
        operation.type === 'createFolder' ? operation.folder : [],
      ),
    );
  }

  addEntries(cachedEntries: FileEntry[]): void {
    const newEntries = cachedEntries.filter((entry) => !this.seenIds.has(entry.id));
    // A newer and complete listing of its folder would have had the entry, if it still existed.
    const existingEntries = newEntries.filter(
      ({ parentId }) => !parentId || !this.completeFolderIds.has(parentId),
    );
    const visibleEntries = applyOperations(existingEntries, this.operations);

    for (const cachedEntry of newEntries) {
      const entry = visibleEntries.get(cachedEntry.id) ?? null;
      this.seenIds.add(cachedEntry.id);
      if (cachedEntry.isFolder) this.foldersById.set(cachedEntry.id, entry);
      if (entry && this.isMatch(entry))
        this.matches.push({ cachedEntry, parentId: entry.parentId });
    }
  }

  /** Call after `addEntries` has received all entries of the listing. */
  addHeader({ listKey, folder, ancestors = [], nextCursor }: ListingHeader): void {
    const folderId = parseFolderListKey(listKey);
    if (!folderId) return;
    if (folder) this.addEntries([folder]);
    // The catalog saves the listing of a deleted folder without `folder`.
    else if (!this.seenIds.has(folderId)) this.foldersById.set(folderId, null);
    if (nextCursor === null) this.completeFolderIds.add(folderId);

    for (const [index, ancestor] of ancestors.entries()) {
      const childId = ancestors[index + 1]?.id ?? folderId;
      if (!this.parentIdsFromPaths.has(childId)) this.parentIdsFromPaths.set(childId, ancestor.id);
    }
  }

  /** Call after all listings are added. */
  isInDeletedFolder({ parentId }: SearchMatch): boolean {
    let folderId: string | null | undefined = parentId;
    // Listings of different ages can form a cycle.
    for (let depth = 0; folderId && depth < MAX_FOLDER_DEPTH; depth++) {
      const folder = this.foldersById.get(folderId);
      if (folder === null) return true;
      folderId = folder ? folder.parentId : this.parentIdsFromPaths.get(folderId);
    }
    return false;
  }

  getFolder(folderId: string | null): FileEntry | undefined {
    return this.foldersById.get(folderId ?? '') ?? undefined;
  }
}
