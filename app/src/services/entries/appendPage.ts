import type { FileEntry } from '@hayloft/contract/entries';
import { compareEntries, type SortOrder } from '@hayloft/contract/sorting';
import { insertSorted } from '@/utils/arrays';

/** Appends in place. A confirmed write can have added entries that sort after the page's start. */
export function appendPage(
  entries: FileEntry[],
  pageEntries: FileEntry[],
  order?: SortOrder,
): void {
  const compareByOrder = (left: FileEntry, right: FileEntry): number =>
    order ? compareEntries(left, right, order) : 0;
  const [firstEntry] = pageEntries;
  if (!firstEntry) return;

  const laterEntries: FileEntry[] = [];
  while (compareByOrder(entries.at(-1) ?? firstEntry, firstEntry) > 0)
    laterEntries.push(...entries.splice(-1));
  entries.push(...pageEntries);

  const pageIds = new Set(pageEntries.map((entry) => entry.id));
  for (const entry of laterEntries) {
    if (!pageIds.has(entry.id)) insertSorted(entries, entry, compareByOrder);
  }
}
