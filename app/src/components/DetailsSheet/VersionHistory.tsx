import type { FileEntry } from '@hayloft/contract/entries';
import { RETENTION_DAYS } from '@hayloft/contract/limits';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUploadPicker } from '@/hooks/transfers/useUploadPicker';
import { useSession } from '@/hooks/useSession';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { SectionCard } from '../SectionCard';
import { TransferProgress } from '../TransferProgress';
import { VersionPages } from './VersionPages';

export function VersionHistory({ file }: { file: FileEntry }): ReactElement {
  const { account, userTransfers } = useSession();
  const pickAndUpload = useUploadPicker();
  const latestUpload = useStore(userTransfers.store, ({ transfers }) =>
    transfers
      .filter(
        ({ request }) => request.direction === 'upload' && request.metadata.fileId === file.id,
      )
      .at(-1),
  );

  function uploadVersion(): void {
    pickAndUpload({
      // The server ignores `parentId` for a new version, and a shared file can lack one.
      parentId: file.parentId ?? account.rootFolderId,
      fileId: file.id,
      baseRevision: file.revision ?? undefined,
      name: file.name,
    });
  }

  return (
    <>
      <SectionCard title="Versions">
        <AppText variant="caption" color="onSurfaceVariant">
          A replaced version is kept for {RETENTION_DAYS} days.
        </AppText>
        <VersionPages key={file.revision} file={file} />
      </SectionCard>
      <ErrorText message={latestUpload?.error} />
      {latestUpload?.status === 'pending' ? (
        <TransferProgress transferId={latestUpload.id} name={file.name} />
      ) : (
        <Button icon="cloud-upload-outline" label="Upload new version" onPress={uploadVersion} />
      )}
    </>
  );
}
