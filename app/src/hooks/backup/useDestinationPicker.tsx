import { FolderPickerSheet } from '@/components/FolderPickerSheet';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';

/** Returns a function that opens the picker. The first destination starts the backup. */
export function useDestinationPicker(): () => void {
  const { photoBackup } = useSession();
  const openOverlay = useOpenOverlay();
  return () => {
    const isSetUp = photoBackup.configStore.getState().destFolderId !== null;
    openOverlay(
      <FolderPickerSheet
        title="Back up to"
        subtitle={isSetUp ? 'Backed-up photos stay put' : undefined}
        submitLabel="Back up here"
        onSubmit={async ({ folder, path }) =>
          photoBackup.updateSettings({
            destFolderId: folder.id,
            destPath: path.map((segment) => segment.name),
          })
        }
      />,
    );
  };
}
