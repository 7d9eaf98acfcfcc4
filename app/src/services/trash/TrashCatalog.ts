import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { FileEntry } from '@hayloft/contract/entries';
import { MAX_IDS_PER_REQUEST, MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import type { TrashedEntry } from '@hayloft/contract/trash';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { emptyTrash, fetchTrashPage, purgeEntries } from '@/api/trash';
import { UserFacingError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import type { WriteOperation } from '../writes/operations';

const PAGE_SIZE = 200;

interface TrashListing {
  /** Null until the first page has loaded. */
  entries: TrashedEntry[] | null;
  nextCursor: string | null;
  isLoading: boolean;
  error: unknown;
}

/** Returns the ids of the entries that `operations` take out of the trash. */
export function getRestoredIds(operations: WriteOperation[]): Set<string> {
  const entries = operations.flatMap((operation) =>
    operation.type === 'restore' ? operation.entries : [],
  );
  return new Set(entries.map((entry) => entry.id));
}

/** The trash listing. In the entry store, its entries would reappear in the lists that held them. */
export class TrashCatalog {
  readonly store = createStore<TrashListing>(() => ({
    entries: null,
    nextCursor: null,
    isLoading: false,
    error: null,
  }));
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly options: Pick<SessionCore, 'api' | 'catalog' | 'writeQueue' | 'lifetime'>,
  ) {
    const { catalog, lifetime } = options;
    lifetime.addCleanup(
      catalog.onChange((change) => this.removeEntries(change.updatedEntries ?? [])),
    );
  }

  /** Reloads at least `minEntryCount` entries. Like `loadNextPage`, it reports a failure in `store`. */
  refreshEntries(minEntryCount = PAGE_SIZE): Promise<void> {
    return this.runExclusively(() => {
      const loadedCount = this.store.getState().entries?.length ?? 0;
      return this.loadPages([], undefined, Math.max(minEntryCount, loadedCount));
    });
  }

  loadNextPage(): Promise<void> {
    return this.runExclusively(async () => {
      const { entries, nextCursor } = this.store.getState();
      if (entries && nextCursor)
        await this.loadPages(entries, nextCursor, entries.length + PAGE_SIZE);
    });
  }

  purgeEntries(entries: FileEntry[]): Promise<void> {
    return this.runExclusively(async () => {
      for (const chunk of splitIntoChunks(entries, MAX_IDS_PER_REQUEST)) {
        await purgeEntries(
          this.options.api,
          chunk.map((entry) => entry.id),
        );
        this.removeEntries(chunk);
      }
    });
  }

  /** Purges what was deleted up to `trashedUntil`, also on the pages that are not loaded. */
  async emptyTrash(trashedUntil: string): Promise<void> {
    const { api, writeQueue } = this.options;
    await writeQueue.sendWrites();
    if (getRestoredIds(writeQueue.getOperations()).size > 0) {
      throw new UserFacingError(
        'Some items are still being restored. Try again when they are back.',
      );
    }
    await emptyTrash(api, trashedUntil);
    await this.refreshEntries();
  }

  private async loadPages(
    loadedEntries: TrashedEntry[],
    startCursor: string | undefined,
    entryCount: number,
  ): Promise<void> {
    const { api, writeQueue } = this.options;
    this.store.setState({ isLoading: true, error: null });
    try {
      // The listing must include the deletions that are still queued.
      await writeQueue.sendWrites();
      const entries = [...loadedEntries];
      let cursor = startCursor;
      do {
        const limit = Math.min(entryCount - entries.length, MAX_PAGE_SIZE);
        const page = await fetchTrashPage(api, { cursor, limit });
        entries.push(...page.entries);
        cursor = page.nextCursor ?? undefined;
      } while (cursor && entries.length < entryCount);
      this.store.setState({ entries, nextCursor: cursor ?? null, isLoading: false });
    } catch (error) {
      this.store.setState({ error, isLoading: false });
    }
  }

  private removeEntries(removedEntries: FileEntry[]): void {
    const removedIds = new Set(removedEntries.map((entry) => entry.id));
    const { entries } = this.store.getState();
    if (entries) this.store.setState({ entries: entries.filter(({ id }) => !removedIds.has(id)) });
  }
}
