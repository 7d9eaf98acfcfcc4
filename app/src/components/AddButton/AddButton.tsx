import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { canAddToFolder, type EntryAction } from '@/hooks/entryActions/EntryAction';
import { useUploadPicker } from '@/hooks/transfers/useUploadPicker';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { IconButton } from '../IconButton';
import { MenuSheet } from '../MenuSheet';
import { NameDialog } from '../NameDialog';

/** Offers Upload and New folder, when the user may add to `folder`. */
export function AddButton({ folder }: { folder: FileEntry | undefined }): ReactElement | null {
  const { entryCommands } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();
  const pickAndUpload = useUploadPicker();
  if (!folder || !canAddToFolder(folder)) return null;

  const createFolder = async (name: string): Promise<void> => {
    await entryCommands.createFolder(folder, name);
    showToast(`Created “${name}”`);
  };
  const actions: EntryAction[] = [
    {
      label: 'Upload files',
      icon: 'cloud-upload-outline',
      requiresConnection: true,
      onPress: () => pickAndUpload({ parentId: folder.id }),
    },
    {
      label: 'New folder',
      icon: 'folder-outline',
      onPress: () =>
        openOverlay(<NameDialog title="New folder" submitLabel="Create" onSubmit={createFolder} />),
    },
  ];

  return (
    <IconButton
      icon="add"
      iconSize={28}
      label="Add"
      onPress={() =>
        openOverlay(<MenuSheet title="Add" subtitle={folder.name} actions={actions} />)
      }
    />
  );
}
