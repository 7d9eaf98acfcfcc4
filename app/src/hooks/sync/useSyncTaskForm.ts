import { useState } from 'react';
import type { PickedFolder } from '@/components/FolderPickerSheet';
import type { SyncDirection } from '@/database/syncTaskRepository';
import type { PickedDirectory } from '@/platform/directories';
import { UserFacingError } from '@/utils/errors';
import { canAddToFolder } from '../entryActions/EntryAction';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface SyncTaskValues {
  directory?: PickedDirectory;
  remoteFolder?: PickedFolder;
  direction: SyncDirection;
  wifiOnly: boolean;
}

interface SyncTaskForm {
  values: SyncTaskValues;
  updateValues(changes: Partial<SyncTaskValues>): void;
  directoryPick: AsyncAction<[]>;
  submission: AsyncAction<[]>;
}

export function useSyncTaskForm(onAdded: () => void): SyncTaskForm {
  const { folderSync, platform } = useSession();
  const [values, setValues] = useState<SyncTaskValues>({ direction: 'two_way', wifiOnly: true });

  const submission = useAsyncAction(async () => {
    const { directory, remoteFolder, direction, wifiOnly } = values;
    if (!directory || !remoteFolder) return;
    const { folder, path } = remoteFolder;
    if (direction !== 'download' && !canAddToFolder(folder)) {
      throw new UserFacingError(
        `You can only view “${folder.name}”. Choose Download, or another folder.`,
      );
    }
    const remotePath = path.map((segment) => segment.name);
    await folderSync.addTask({
      directory,
      remoteFolderId: folder.id,
      remotePath,
      direction,
      wifiOnly,
    });
    onAdded();
  });

  function updateValues(changes: Partial<SyncTaskValues>): void {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
    submission.clearError();
  }

  const directoryPick = useAsyncAction(async () => {
    const directory = await platform.directoryAccess.pickDirectory();
    if (!directory) return;
    await folderSync.requireSeparateDirectory(directory);
    updateValues({ directory });
  });

  return { values, updateValues, directoryPick, submission };
}
