import type { SortField } from '@hayloft/contract/sorting';

export const SORT_FIELD_TEXTS: Record<SortField, { title: string; asc: string; desc: string }> = {
  name: { title: 'Name', asc: 'A to Z', desc: 'Z to A' },
  modified: { title: 'Modified', asc: 'Oldest first', desc: 'Newest first' },
  size: { title: 'Size', asc: 'Smallest first', desc: 'Largest first' },
  type: { title: 'Type', asc: 'A to Z', desc: 'Z to A' },
};
