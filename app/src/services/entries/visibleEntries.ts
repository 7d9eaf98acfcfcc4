import type { FileEntry } from '@hayloft/contract/entries';
import { compareEntries, type SortOrder } from '@hayloft/contract/sorting';
import type { Listing } from '@/database/MetadataCache';
import { insertSorted } from '@/utils/arrays';
import { getOperationHandler, type WriteOperation } from '../writes/operations';
import { isSameOrder } from './listSources';

/** Returns `entries` by id, as they will be once the server has applied `operations`. */
export function applyOperations(
  entries: FileEntry[],
  operations: WriteOperation[],
): Map<string, FileEntry> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const operation of operations)
    getOperationHandler(operation).applyLocally(operation, entriesById);
  return entriesById;
}

/** Returns what a list shows: `listing` with the pending `operations` applied, in `order`. */
export function getVisibleEntries(
  listing: Listing,
  operations: WriteOperation[],
  order: SortOrder | undefined,
): FileEntry[] {
  const entriesById = applyOperations(listing.entries, operations);
  const { folder } = listing;
  if (!folder || !order) return listing.entries.flatMap(({ id }) => entriesById.get(id) ?? []);

  const compareByOrder = (left: FileEntry, right: FileEntry): number =>
    compareEntries(left, right, order);
  const children = [...entriesById.values()].filter((entry) => entry.parentId === folder.id);
  if (!isSameOrder(listing.order, order)) return children.sort(compareByOrder);

  // Collation is slow on a phone, so entries that no operation changed keep the server's order.
  const unchangedEntries = new Set(listing.entries);
  const sortedEntries = children.filter((entry) => unchangedEntries.has(entry));
  for (const entry of children) {
    if (!unchangedEntries.has(entry)) insertSorted(sortedEntries, entry, compareByOrder);
  }
  return sortedEntries;
}
