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
  return {
    allowsHttp: true as boolean,
    deviceName: 'Test phone',
    createUuid: (): string => crypto.randomUUID(),
    clock: new FakeClock(),
    lifecycle: new FakeLifecycle(),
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
  } satisfies Platform;
}
