import type { FileEntry } from '@hayloft/contract/entries';
import type { FileVersion } from '@hayloft/contract/fileVersions';
import { restoreVersion } from '@/api/fileVersions';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DownloadDialog } from '@/components/DownloadDialog';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface VersionActions {
  downloadVersion(): void;
  confirmRestore(): void;
}

export function useVersionActions(
  file: FileEntry,
  { revision, sha256, sizeBytes }: FileVersion,
): VersionActions {
  const { api, catalog } = useSession();
  const { showToast } = useToast();
  const openOverlay = useOpenOverlay();
  const currentContent = getRemoteContent(file);

  async function submitRestore(): Promise<void> {
    const restoredFile = await restoreVersion(api, file.id, {
      revision,
      baseRevision: currentContent.revision,
    });
    await catalog.applyChange({ updatedEntries: [restoredFile] });
    showToast('Version restored');
  }

  return {
    downloadVersion: () =>
      openOverlay(
        <DownloadDialog
          content={{ ...currentContent, revision, sha256, sizeBytes }}
          intent="save"
        />,
      ),
    confirmRestore: () =>
      openOverlay(
        <ConfirmDialog
          title="Restore this version?"
          message="It becomes the current version. The one it replaces stays in the history."
          confirmLabel="Restore"
          onConfirm={submitRestore}
        />,
      ),
  };
}
