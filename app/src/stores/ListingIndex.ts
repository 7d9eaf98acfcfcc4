import type { FileEntry } from '@hayloft/contract/entries';
import { compareEntries, type SortOrder } from '@hayloft/contract/sorting';
import { insertSorted } from '@/utils/arrays';

/** The members of one listing and their order. A change is made in place, and copies no list. */
export class ListingIndex {
  /** The entries as they were on insertion, so that an update elsewhere cannot break the order. */
  private readonly snapshots: FileEntry[];
  private readonly snapshotsById = new Map<string, FileEntry>();

  constructor(entries: FileEntry[]) {
    for (const entry of entries) {
      // A rename between two page requests can put one entry on both pages.
      if (!this.hasEntry(entry.id)) this.snapshotsById.set(entry.id, entry);
    }
    this.snapshots = [...this.snapshotsById.values()];
  }

  get size(): number {
    return this.snapshots.length;
  }

  hasEntry(entryId: string): boolean {
    return this.snapshotsById.has(entryId);
  }

  listIds(): string[] {
    return this.snapshots.map((entry) => entry.id);
  }

  /** The index must be sorted by `order`, and must not have `entry`. */
  insertEntry(entry: FileEntry, order: SortOrder): void {
    insertSorted(this.snapshots, entry, (left, right) => compareEntries(left, right, order));
    this.snapshotsById.set(entry.id, entry);
  }

  removeEntry(entryId: string): void {
    const snapshot = this.snapshotsById.get(entryId);
    if (!snapshot) return;
    this.snapshots.splice(this.snapshots.indexOf(snapshot), 1);
    this.snapshotsById.delete(entryId);
  }
}
