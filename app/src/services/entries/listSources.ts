import type { PageQuery } from '@hayloft/contract/entries';
import type { SortOrder } from '@hayloft/contract/sorting';
import type { ApiClient } from '@/api/ApiClient';
import { fetchFolderPage } from '@/api/entries';
import type { Listing } from '@/database/MetadataCache';

/** Describes one paged list of entries, such as a folder. */
export interface ListSource {
  /** Identifies the list in the entry store and in the metadata cache. */
  key: string;
  /** Set for a folder. */
  order?: SortOrder;
  /** Keeps the list out of the metadata cache. Only the latest such lists stay in memory. */
  isTransient?: boolean;
  fetchPage(api: ApiClient, page: PageQuery): Promise<Listing>;
}

const FOLDER_KEY_PREFIX = 'folder/';

export function getFolderListKey(folderId: string): string {
  return FOLDER_KEY_PREFIX + folderId;
}

/** The inverse of `getFolderListKey`. Returns null for the key of any other list. */
export function parseFolderListKey(listKey: string): string | null {
  return listKey.startsWith(FOLDER_KEY_PREFIX) ? listKey.slice(FOLDER_KEY_PREFIX.length) : null;
}

export function createFolderSource(
  folderId: string,
  { sortField, sortDir }: SortOrder,
): ListSource {
  const order = { sortField, sortDir };
  return {
    key: getFolderListKey(folderId),
    order,
    fetchPage: async (api, page) => ({
      ...(await fetchFolderPage(api, folderId, { ...page, ...order })),
      order,
    }),
  };
}

export function isSameOrder(left: SortOrder | undefined, right: SortOrder | undefined): boolean {
  return left?.sortField === right?.sortField && left?.sortDir === right?.sortDir;
}
