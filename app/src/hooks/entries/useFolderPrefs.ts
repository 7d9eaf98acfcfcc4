import { useStore } from 'zustand';
import { DEFAULT_FOLDER_PREFS, type FolderPrefs } from '@/stores/folderPrefsStore';
import { useSession } from '../useSession';

export function useFolderPrefs(
  folderId: string,
): [FolderPrefs, (changes: Partial<FolderPrefs>) => void] {
  const { folderPrefsStore } = useSession();
  const prefs = useStore(folderPrefsStore, (state) => state[folderId] ?? DEFAULT_FOLDER_PREFS);
  return [prefs, (changes) => folderPrefsStore.setState({ [folderId]: { ...prefs, ...changes } })];
}
