import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFolderList } from '@/hooks/entries/useFolderList';
import { canAddToFolder } from '@/hooks/entryActions/EntryAction';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { useSession } from '@/hooks/useSession';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { NameDialog } from '../NameDialog';
import { styles } from './styles';
import { SubFolderList } from './SubFolderList';

interface PickerFolderProps {
  folderId: string;
  submitLabel: string;
  allowsReadOnly: boolean;
  onOpen(folder: FileEntry): void;
  onSubmit(folder: FileEntry): Promise<unknown>;
}

/** One level of the picker: the sub-folders of `folderId`, and the button that picks it. */
export function PickerFolder({
  folderId,
  submitLabel,
  allowsReadOnly,
  onOpen,
  onSubmit,
}: PickerFolderProps): ReactElement {
  const { catalog, entryCommands } = useSession();
  const openOverlay = useOpenOverlay();
  const list = useFolderList(folderId);
  const submission = useOverlaySubmit(onSubmit);
  // Offline, a folder that was never opened is still a valid destination.
  const folder = list.folder ?? catalog.getEntry(folderId);
  const isReadOnly = folder !== undefined && !allowsReadOnly && !canAddToFolder(folder);

  function openNewFolderDialog(parent: FileEntry): void {
    const createFolder = async (name: string): Promise<void> =>
      onOpen(await entryCommands.createFolder(parent, name));
    openOverlay(<NameDialog title="New folder" submitLabel="Create" onSubmit={createFolder} />);
  }

  return (
    <>
      <View style={styles.list}>
        <SubFolderList
          list={list}
          onOpen={onOpen}
          onCreate={
            folder && canAddToFolder(folder) ? () => openNewFolderDialog(folder) : undefined
          }
        />
      </View>
      <View style={styles.footer}>
        {submission.errorMessage !== null && (
          <Banner isError icon="alert-circle-outline" message={submission.errorMessage} />
        )}
        {isReadOnly && (
          <Banner icon="eye-outline" message="You can view this folder, but not add to it." />
        )}
        <Button
          label={submitLabel}
          isDisabled={!folder || isReadOnly}
          isBusy={submission.isPending}
          onPress={() => folder && submission.runAction(folder)}
        />
      </View>
    </>
  );
}
