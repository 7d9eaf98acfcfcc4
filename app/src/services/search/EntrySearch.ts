import { getSearchTerms, type SearchCriteria } from '@hayloft/contract/search';
import { fetchSearchPage } from '@/api/search';
import type { SessionCore } from '../createSessionCore';
import type { ListSource } from '../entries/listSources';
import { getLabelListKey } from '../labels/LabelCatalog';
import type { OfflineSearch } from '../offline/OfflineSearch';

interface EntrySearchOptions extends Pick<SessionCore, 'catalog' | 'writeQueue'> {
  offlineSearch: OfflineSearch;
}

export function hasCriteria({ query, ...filters }: SearchCriteria): boolean {
  return getSearchTerms(query).length > 0 || Object.values(filters).some(Boolean);
}

/** Creates the sources of lists that come from the server's search or, offline, from the cache. */
export class EntrySearch {
  private readonly folderNames = new Map<string, string>();

  constructor(private readonly options: EntrySearchOptions) {}

  /** Each set of criteria has its own list key, so a late reply never replaces a newer one. */
  createSearchSource(criteria: SearchCriteria, isOnline: boolean): ListSource {
    const { offlineSearch, writeQueue } = this.options;
    return {
      key: `${isOnline ? 'search' : 'offlineSearch'}/${JSON.stringify(criteria)}`,
      isTransient: true,
      fetchPage: async (api, page) => {
        if (!hasCriteria(criteria)) return { entries: [], nextCursor: null };
        // The server can filter only by the labels that it has received.
        if (isOnline && criteria.labelId) await writeQueue.sendWrites();
        const { folders, ...listing } = isOnline
          ? await fetchSearchPage(api, { ...criteria, ...page })
          : await offlineSearch.searchEntries(criteria, page);
        for (const { id, name } of folders) this.folderNames.set(id, name);
        return listing;
      },
    };
  }

  /** The server's list is cached, so that the offline search finds its entries too. */
  createLabelSource(labelId: string, isOnline: boolean): ListSource {
    const source = this.createSearchSource({ query: '', labelId }, isOnline);
    return isOnline ? { ...source, key: getLabelListKey(labelId), isTransient: false } : source;
  }

  /** Knows the loaded folders, and the parents of all search results so far. */
  getFolderName(folderId: string): string | undefined {
    return this.options.catalog.getEntry(folderId)?.name ?? this.folderNames.get(folderId);
  }
}
