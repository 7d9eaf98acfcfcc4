import type { FileEntry } from '@hayloft/contract/entries';
import { describeEntries } from '@/utils/formatting';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { canOrganizeEntry, type GetEntryActions } from './EntryAction';

export function useDeleteActions(): GetEntryActions {
  const { entryCommands } = useSession();
  const { showToast, showError } = useToast();

  async function deleteEntries(entries: FileEntry[]): Promise<void> {
    await entryCommands.trashEntries(entries);
    showToast(`Deleted ${describeEntries(entries)}`, {
      label: 'Undo',
      onPress: () => entryCommands.restoreEntries(entries).catch(showError),
    });
  }

  return (entries, onComplete) => {
    if (!entries.every(canOrganizeEntry)) return [];
    return [
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteEntries(entries).then(onComplete).catch(showError),
      },
    ];
  };
}
