import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

/** Returns a function that opens a folder of which only the id is known. */
export function useOpenFolder(): (folderId: string) => void {
  const { entrySearch } = useSession();
  const { pushScreen } = useAppNavigation();
  return (folderId) =>
    pushScreen('Folder', { folderId, name: entrySearch.getFolderName(folderId) ?? 'Folder' });
}
