import { createBackupFakes } from './groups/backup';
import { createSyncFakes } from './groups/sync';
import { createLockFakes } from './groups/lock';
import { createOfflineFakes } from './groups/offline';
import { createSharingFakes } from './groups/sharing';
import { createViewerFakes } from './groups/viewer';
import type { Platform } from '@/platform/Platform';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeFileTransport } from './FakeFileTransport';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNetwork } from './FakeNetwork';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSqlite } from './FakeSqlite';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One simulated phone. Its storage outlives the app instances that run on it. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- FakePlatform is inferred from this function.
export function createFakePlatform() {
  const fileSystem = new FakeFileSystem();
  const clock = new FakeClock();
  const lifecycle = new FakeLifecycle();
  const network = new FakeNetwork();
  const base = { fileSystem, clock, lifecycle, network };
  return {
    allowsHttp: true as boolean,
    deviceName: 'Test phone',
    createUuid: (): string => crypto.randomUUID(),
    clock,
    lifecycle,
    network,
    haptics: { playSelectionTick() {} },
    clipboard: new FakeClipboard(),
    secureStorage: new FakeSecureStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    sqlite: new FakeSqlite(),
    fileSystem,
    fileTransport: new FakeFileTransport(fileSystem),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileExporter: new FakeFileExporter(fileSystem),
    ...createViewerFakes(base),
    ...createSharingFakes(base),
    ...createOfflineFakes(base),
    ...createLockFakes(base),
    ...createSyncFakes(base),
    ...createBackupFakes(base),
  } satisfies Platform;
}
