import type { FileEntry } from '@hayloft/contract/entries';
import { NameDialog } from '@/components/NameDialog';
import { getDisplayName } from '@/utils/formatting';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { canOrganizeEntry, getSingleEntry, type GetEntryActions } from './EntryAction';

export function useRenameActions(): GetEntryActions {
  const { entryCommands } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();

  function openRenameDialog(entry: FileEntry, onRenamed?: () => void): void {
    const displayName = getDisplayName(entry);
    const hiddenExtension = entry.name.slice(displayName.length);

    async function renameEntry(name: string): Promise<void> {
      if (name === displayName) return;
      await entryCommands.renameEntry(entry, name && name + hiddenExtension);
      showToast(`Renamed to “${name}”`);
      onRenamed?.();
    }

    openOverlay(
      <NameDialog
        title="Rename"
        submitLabel="Save"
        initialName={displayName}
        onSubmit={renameEntry}
      />,
    );
  }

  return (entries, onComplete) => {
    const entry = getSingleEntry(entries);
    if (!entry || !canOrganizeEntry(entry)) return [];
    return [
      {
        label: 'Rename',
        icon: 'create-outline',
        onPress: () => openRenameDialog(entry, onComplete),
      },
    ];
  };
}
