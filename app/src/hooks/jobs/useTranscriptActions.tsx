import type { FileEntry } from '@hayloft/contract/entries';
import { addNameSuffix, splitExtension, toLocalFileName } from '@hayloft/contract/names';
import { MenuSheet } from '@/components/MenuSheet';
import { joinUri } from '@/utils/uris';
import { useFileExport } from '../transfers/useFileExport';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useSiblingPermission } from './useSiblingPermission';

interface TranscriptActions {
  copyTranscript(): void;
  saveTranscript(): void;
}

export function useTranscriptActions(recording: FileEntry, text: string): TranscriptActions {
  const { platform, directories, userTransfers } = useSession();
  const { showToast, showError } = useToast();
  const openOverlay = useOpenOverlay();
  const exportFile = useFileExport();
  const canAddSibling = useSiblingPermission();
  // The empty suffix shortens a name that the new extension makes too long.
  const name = addNameSuffix(
    { name: `${splitExtension(recording.name).stem}.txt`, isFolder: false },
    '',
  );

  async function writeTextFile(): Promise<string> {
    const directoryUri = joinUri(directories.staging, platform.createUuid());
    const uri = joinUri(directoryUri, toLocalFileName(name));
    await platform.fileSystem.createDirectory(directoryUri);
    await platform.fileSystem.writeText(uri, `${text}\n`);
    return uri;
  }

  async function saveToPhone(): Promise<void> {
    await exportFile({ uri: await writeTextFile(), mime: 'text/plain' }, 'save');
  }

  async function saveToFolder(parentId: string): Promise<void> {
    await userTransfers.addUpload({ uri: await writeTextFile(), name }, { parentId });
    showToast(`Saving “${name}” next to the recording`);
  }

  return {
    copyTranscript() {
      platform.clipboard.copyText(text).then(() => showToast('Transcript copied'), showError);
    },
    saveTranscript() {
      const { parentId } = recording;
      if (!parentId || !canAddSibling(recording)) {
        saveToPhone().catch(showError);
        return;
      }
      openOverlay(
        <MenuSheet
          title={name}
          actions={[
            {
              label: 'Save next to the recording',
              icon: 'folder-outline',
              requiresConnection: true,
              onPress: () => saveToFolder(parentId).catch(showError),
            },
            {
              label: 'Save on this phone',
              icon: 'phone-portrait-outline',
              onPress: () => saveToPhone().catch(showError),
            },
          ]}
        />,
      );
    },
  };
}
