import { z } from 'zod';

export const sortOrderSchema = z.object({
  sortField: z.enum(['name', 'modified', 'size', 'type']).default('name'),
  sortDir: z.enum(['asc', 'desc']).default('asc'),
});
export type SortOrder = z.infer<typeof sortOrderSchema>;
export type SortField = SortOrder['sortField'];

export const DEFAULT_SORT_ORDER: SortOrder = { sortField: 'name', sortDir: 'asc' };

interface SortableEntry {
  name: string;
  isFolder: boolean;
  mime: string;
  sizeBytes: number;
  modifiedAt: string;
}

/** Equivalent to the `natural_order` collation of the server's database. */
const nameCollator = new Intl.Collator('en', { numeric: true });

/** Folders have no size or type, so those orders list them by name. */
export function getEffectiveOrder(order: SortOrder, isFolder: boolean): SortOrder {
  const isFileAttribute = order.sortField === 'size' || order.sortField === 'type';
  return isFolder && isFileAttribute ? DEFAULT_SORT_ORDER : order;
}

/** Orders folders before files, then by `order.sortField`, then by name. */
export function compareEntries(
  left: SortableEntry,
  right: SortableEntry,
  order: SortOrder,
): number {
  if (left.isFolder !== right.isFolder) return left.isFolder ? -1 : 1;
  const { sortField, sortDir } = getEffectiveOrder(order, left.isFolder);
  const result =
    compareField(left, right, sortField) ||
    nameCollator.compare(left.name, right.name) ||
    compareCodeUnits(left.name, right.name);
  return sortDir === 'asc' ? result : -result;
}

function compareField(left: SortableEntry, right: SortableEntry, sortField: SortField): number {
  switch (sortField) {
    case 'name':
      return 0;
    case 'modified':
      return compareCodeUnits(left.modifiedAt, right.modifiedAt);
    case 'size':
      return left.sizeBytes - right.sizeBytes;
    case 'type':
      return compareCodeUnits(left.mime, right.mime);
  }
}

function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
