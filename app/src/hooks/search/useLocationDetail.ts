import type { FileEntry } from '@hayloft/contract/entries';
import { formatEntryDetail, formatRelativeDate } from '@/utils/formatting';
import { useSession } from '../useSession';

/** Returns a function that describes a search result, such as "In Taxes · Jan 5". */
export function useLocationDetail(): (entry: FileEntry) => string {
  const { entrySearch, platform } = useSession();
  return (entry) => {
    const nowMs = platform.clock.getTime();
    const folderName = entry.parentId && entrySearch.getFolderName(entry.parentId);
    if (!folderName) return formatEntryDetail(entry, nowMs);
    return `In ${folderName} · ${formatRelativeDate(entry.modifiedAt, nowMs)}`;
  };
}
