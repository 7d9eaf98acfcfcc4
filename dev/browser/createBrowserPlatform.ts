import { randomUUID } from 'expo-crypto';
import type { ExportedFile, PickedFile } from '@/platform/files';
import type { Platform } from '@/platform/Platform';
import { logError } from '@/utils/errors';
import { createFakePlatform } from '../fakes/createFakePlatform';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';
import { browserDatePicker } from './browserDatePicker';
import { createBrowserMedia } from './browserMedia';
import { openBrowserWebSocket } from './browserWebSocket';
import { createSampleDirectoryAccess } from './sampleDirectories';
import { addSamplePhotos } from './samplePhotos';

const PHONE_CAPACITY_BYTES = 32e9;

/** The fakes, with the browser's file dialog and downloads in place of the phone's. */
export function createBrowserPlatform(): Platform {
  const platform = createFakePlatform();
  platform.fileSystem.capacityBytes = PHONE_CAPACITY_BYTES;
  addSamplePhotos(platform.photoLibrary).catch(logError);
  keepAcrossReloads('secureStorage', platform.secureStorage.items);
  keepAcrossReloads('keyValueStorage', platform.keyValueStorage.items);
  document.addEventListener('visibilitychange', () =>
    platform.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );

  return {
    ...platform,
    ...createBrowserMedia(platform.fileSystem),
    directoryAccess: createSampleDirectoryAccess(platform.directoryAccess),
    datePicker: browserDatePicker,
    shareDialog: { shareUrl: async (url) => void window.open(url) },
    openWebSocket: openBrowserWebSocket,
    pushService: undefined,
    deviceName: 'Browser preview',
    createUuid: randomUUID,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    documentPicker: {
      pickFiles: ({ allowsMultiple }) => pickBrowserFiles(platform.fileSystem, allowsMultiple),
    },
    fileExporter: {
      openInOtherApp: async (file) => saveBrowserFile(platform.fileSystem, file),
      async saveCopy(file) {
        saveBrowserFile(platform.fileSystem, file);
        return true;
      },
    },
  };
}

function keepAcrossReloads(storageKey: string, items: Map<string, string>): void {
  const savedItems = JSON.parse(sessionStorage.getItem(storageKey) ?? '[]') as [string, string][];
  for (const [key, value] of savedItems) items.set(key, value);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(storageKey, JSON.stringify([...items])),
  );
}

async function pickBrowserFiles(
  fileSystem: FakeFileSystem,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      uri: fileSystem.writeTemporaryFile(new Uint8Array(await file.arrayBuffer())),
      name: file.name,
      modifiedAtMs: file.lastModified,
    })),
  );
}

function saveBrowserFile(fileSystem: FakeFileSystem, { uri, mime }: ExportedFile): void {
  const href = URL.createObjectURL(new Blob([fileSystem.readFile(uri)], { type: mime }));
  const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
}
