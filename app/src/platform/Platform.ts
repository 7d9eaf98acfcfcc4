import type { Clock } from './clock';
import type { AppLifecycle, Clipboard, Haptics, Network } from './device';
import type { DocumentPicker, FileExporter, FileSystem, FileTransport } from './files';
import type { KeyValueStorage, SecureStorage, Sqlite } from './storage';

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface Platform {
  /** False in release builds, which connect over HTTPS only. */
  allowsHttp: boolean;
  deviceName: string;
  createUuid(): string;
  clock: Clock;
  lifecycle: AppLifecycle;
  network: Network;
  haptics: Haptics;
  clipboard: Clipboard;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  sqlite: Sqlite;
  fileSystem: FileSystem;
  fileTransport: FileTransport;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
}
