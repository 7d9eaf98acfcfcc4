import type { FileEntry } from '@hayloft/contract/entries';
import { canAddToFolder } from '../entryActions/EntryAction';
import { useSession } from '../useSession';

/** Returns a function that tells whether the user may add a file to the folder of an entry. */
export function useSiblingPermission(): (entry: FileEntry) => boolean {
  const { catalog } = useSession();
  // The folder of a search result may not be loaded. The entry's role is then the best estimate.
  return (entry) =>
    entry.parentId !== null && canAddToFolder(catalog.getEntry(entry.parentId) ?? entry);
}
