import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Platform } from '@/platform/Platform';
import { Emitter } from '@/utils/Emitter';
import { FakePush } from '../FakePush';
import { FakeAppSwitcher } from './FakeAppSwitcher';
import { FakeAudioPlayback } from './FakeAudioPlayback';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeDirectoryAccess } from './FakeDirectoryAccess';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeFileProvider } from './FakeFileProvider';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeFileTransport } from './FakeFileTransport';
import { FakeImageCache } from './FakeImageCache';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLifecycle } from './FakeLifecycle';
import { fakeMediaViews } from './fakeMediaViews';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeShareDialog } from './FakeShareDialog';
import { FakeShareInbox } from './FakeShareInbox';
import { FakeSqlite } from './FakeSqlite';
import { FakeSystemNotifications } from './FakeSystemNotifications';
import { FakeVideoThumbnails } from './FakeVideoThumbnails';
import { FakeWakeLock } from './FakeWakeLock';
import { openIdleWebSocket } from './idleWebSocket';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One simulated phone. Its storage outlives the app instances that run on it. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- FakePlatform is inferred from this function.
export function createFakePlatform() {
  const fileSystem = new FakeFileSystem();
  const clock = new FakeClock();
  const lifecycle = new FakeLifecycle();
  const deepLinks = new Emitter<string>();
  return {
    allowsHttp: true as boolean,
    deviceName: 'Test phone',
    createUuid: (): string => crypto.randomUUID(),
    clock,
    lifecycle,
    network: new FakeNetwork(),
    haptics: { playSelectionTick() {} },
    clipboard: new FakeClipboard(),
    secureStorage: new FakeSecureStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    sqlite: new FakeSqlite(),
    fileSystem,
    fileTransport: new FakeFileTransport(fileSystem),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileExporter: new FakeFileExporter(fileSystem),
    sharedDirectory: `${fileSystem.documentDirectory}shared/`,
    directoryAccess: new FakeDirectoryAccess(fileSystem, clock),
    photoLibrary: new FakePhotoLibrary(fileSystem),
    wakeLock: new FakeWakeLock(),
    mediaViews: fakeMediaViews,
    audioPlayback: new FakeAudioPlayback(),
    videoThumbnails: new FakeVideoThumbnails(fileSystem),
    imageCache: new FakeImageCache(fileSystem, lifecycle),
    datePicker: fakeDatePicker,
    shareDialog: new FakeShareDialog(),
    openWebSocket: openIdleWebSocket,
    systemNotifications: new FakeSystemNotifications(),
    pushService: new FakePush(),
    hashText: async (text: string) => bytesToHex(sha256(text)),
    biometrics: new FakeBiometrics(),
    appSwitcher: new FakeAppSwitcher(),
    deepLinks,
    fileProvider: new FakeFileProvider(fileSystem),
    shareInbox: new FakeShareInbox(fileSystem, deepLinks),
  } satisfies Platform;
}
