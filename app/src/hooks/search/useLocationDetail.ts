import type { FileEntry } from '@hayloft/contract/entries';
import { formatEntryDetail } from '@/utils/formatting';
import { useSession } from '../useSession';

/** Returns a function that describes a search result, such as "In Taxes · 26 KB · Jan 5". */
export function useLocationDetail(): (entry: FileEntry) => string {
  const { entrySearch, platform } = useSession();
  return (entry) => {
    const detail = formatEntryDetail(entry, platform.clock.getTime());
    const folderName = entry.parentId && entrySearch.getFolderName(entry.parentId);
    return folderName ? `In ${folderName} · ${detail}` : detail;
  };
}
