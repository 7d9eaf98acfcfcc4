import { MOVE_INTO_SELF_MESSAGE, type FileEntry } from '@hayloft/contract/entries';
import { FolderPickerSheet, type PickedFolder } from '@/components/FolderPickerSheet';
import { UserFacingError } from '@/utils/errors';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { canOrganizeEntry, getSheetSubtitle, type GetEntryActions } from './EntryAction';

export function useMoveActions(): GetEntryActions {
  const { entryCommands } = useSession();
  const { showToast, showError } = useToast();
  const openOverlay = useOpenOverlay();

  async function moveEntries(entries: FileEntry[], { folder, path }: PickedFolder): Promise<void> {
    const pathIds = new Set(path.map((segment) => segment.id));
    if (entries.some((entry) => pathIds.has(entry.id)))
      throw new UserFacingError(MOVE_INTO_SELF_MESSAGE);
    if (entries.every((entry) => entry.parentId === folder.id))
      throw new UserFacingError('Already in this folder. Choose another one.');

    await entryCommands.moveEntries(entries, folder.id);
    showToast(`Moved to “${folder.name}”`, {
      label: 'Undo',
      onPress: () => entryCommands.revertMove(entries, folder.id).catch(showError),
    });
  }

  function openMovePicker(entries: FileEntry[], onMoved?: () => void): void {
    openOverlay(
      <FolderPickerSheet
        title="Move"
        subtitle={getSheetSubtitle(entries)}
        submitLabel="Move here"
        onSubmit={(destination) => moveEntries(entries, destination).then(onMoved)}
      />,
    );
  }

  return (entries, onComplete) => {
    if (!entries.every(canOrganizeEntry)) return [];
    return [
      {
        label: 'Move',
        icon: 'arrow-redo-outline',
        onPress: () => openMovePicker(entries, onComplete),
      },
    ];
  };
}
