import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { PageQuery } from '@hayloft/contract/entries';
import { createEntryMatcher, type SearchCriteria, type SearchPage } from '@hayloft/contract/search';
import { createCancelledError } from '@/api/ApiError';
import { insertSorted } from '@/utils/arrays';
import { TimeSlicer } from '@/utils/TimeSlicer';
import type { SessionCore } from '../createSessionCore';
import { CacheScan, type SearchMatch } from './CacheScan';

const MATCHES_PER_STEP = 500;

type SearchSources = Pick<SessionCore, 'account' | 'catalog' | 'metadataCache' | 'writeQueue'>;

/** Searches the names in the metadata cache, in slices that leave the JS thread responsive. */
export class OfflineSearch {
  private searchCount = 0;

  constructor(private readonly sources: SearchSources) {}

  /**
   * Returns the entries that match once the pending writes are applied, newest first. Like any
   * listing, the page holds their last known server state. A later call cancels this one.
   */
  async searchEntries(criteria: SearchCriteria, { limit, cursor }: PageQuery): Promise<SearchPage> {
    const searchNumber = ++this.searchCount;
    const timeSlicer = new TimeSlicer();
    const finishStep = async (): Promise<void> => {
      await timeSlicer.yieldIfDue();
      if (searchNumber !== this.searchCount) throw createCancelledError();
    };

    const scan = await this.scanCache(criteria, finishStep);
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    const newestMatches = await selectNewestMatches(scan, endIndex + 1, finishStep);

    const matches = newestMatches.slice(startIndex, endIndex);
    const parentIds = new Set(matches.map((match) => match.parentId));
    return {
      entries: matches.map((match) => match.cachedEntry),
      folders: [...parentIds].flatMap((parentId) => scan.getFolder(parentId) ?? []),
      nextCursor: newestMatches.length > endIndex ? String(endIndex) : null,
    };
  }

  private async scanCache(
    criteria: SearchCriteria,
    finishStep: () => Promise<void>,
  ): Promise<CacheScan> {
    const { account, catalog, metadataCache, writeQueue } = this.sources;
    await catalog.flushCache();
    const isMatch = createEntryMatcher(criteria);
    const scan = new CacheScan(
      (entry) => entry.id !== account.rootFolderId && isMatch(entry),
      writeQueue.getOperations(),
    );

    for (const header of await metadataCache.listHeaders()) {
      await metadataCache.visitChunks(header.listKey, (entries) => {
        scan.addEntries(entries);
        return finishStep();
      });
      scan.addHeader(header);
      await finishStep();
    }
    return scan;
  }
}

/** Sorting all matches at once would block the JS thread. */
async function selectNewestMatches(
  scan: CacheScan,
  maxCount: number,
  finishStep: () => Promise<void>,
): Promise<SearchMatch[]> {
  const newestMatches: SearchMatch[] = [];
  for (const matches of splitIntoChunks(scan.matches, MATCHES_PER_STEP)) {
    for (const match of matches) {
      const lastMatch = newestMatches[maxCount - 1];
      if (lastMatch && compareNewestFirst(match, lastMatch) >= 0) continue;
      if (scan.isInDeletedFolder(match)) continue;
      insertSorted(newestMatches, match, compareNewestFirst);
      if (lastMatch) newestMatches.pop();
    }
    await finishStep();
  }
  return newestMatches;
}

/** `modifiedAt` is an ISO timestamp in UTC, so its text order is its time order. */
function compareNewestFirst(
  { cachedEntry: left }: SearchMatch,
  { cachedEntry: right }: SearchMatch,
): number {
  if (left.modifiedAt !== right.modifiedAt) return left.modifiedAt > right.modifiedAt ? -1 : 1;
  return left.id > right.id ? -1 : 1;
}
