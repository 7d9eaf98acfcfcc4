import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback, useState } from 'react';

/**
 * Returns the index of the entry on screen, or -1 for none. It follows that entry when `entries`
 * changes, and moves to a neighbour when the entry is removed.
 */
export function useGalleryIndex(
  entries: FileEntry[],
  initialId: string,
): [index: number, selectIndex: (index: number) => void] {
  const [selection, setSelection] = useState({ entryId: initialId, index: -1 });
  const foundIndex = entries.findIndex((entry) => entry.id === selection.entryId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, entries.length - 1);

  const entryId = entries[index]?.id;
  if (entryId && (entryId !== selection.entryId || index !== selection.index))
    setSelection({ entryId, index });

  const selectIndex = useCallback(
    (nextIndex: number) => {
      const entry = entries[nextIndex];
      if (entry) setSelection({ entryId: entry.id, index: nextIndex });
    },
    [entries],
  );
  return [index, selectIndex];
}
