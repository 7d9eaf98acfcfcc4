import { useEffect, useState, type ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { IncomingShare } from '@/services/incomingShares/IncomingShares';
import { logError } from '@/utils/errors';
import { formatCount } from '@/utils/formatting';
import { FolderPickerSheet, type PickedFolder } from '../FolderPickerSheet';

function describeShare({ files: [firstFile, ...otherFiles] }: IncomingShare): string {
  return firstFile && otherFiles.length === 0
    ? `“${firstFile.name}”`
    : formatCount(otherFiles.length + 1, 'file');
}

export function IncomingShareSheet({ share }: { share: IncomingShare }): ReactElement {
  const { incomingShares, connection } = useSession();
  const { showToast } = useToast();
  const [description] = useState(() => describeShare(share));

  useEffect(
    () => () => void incomingShares.discardShare(share).catch(logError),
    [incomingShares, share],
  );

  async function uploadFiles({ folder }: PickedFolder): Promise<void> {
    await incomingShares.uploadShare(share, folder.id);
    showToast(
      connection.isOnline
        ? `Uploading ${description}`
        : `${description} will upload when you're back online`,
    );
  }

  return (
    <FolderPickerSheet
      title="Save to Hayloft"
      subtitle={description}
      submitLabel="Upload here"
      onSubmit={uploadFiles}
    />
  );
}
