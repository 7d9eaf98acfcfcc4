import type { BackupPlatform } from './groups/backup';
import type { SyncPlatform } from './groups/sync';
import type { LockPlatform } from './groups/lock';
import type { OfflinePlatform } from './groups/offline';
import type { SharingPlatform } from './groups/sharing';
import type { ViewerPlatform } from './groups/viewer';
import type { Clock } from './clock';
import type { AppLifecycle, Clipboard, Haptics, Network } from './device';
import type { DocumentPicker, FileExporter, FileSystem, FileTransport } from './files';
import type { KeyValueStorage, SecureStorage, Sqlite } from './storage';

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface CorePlatform {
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

export type Platform = CorePlatform &
  ViewerPlatform &
  SharingPlatform &
  OfflinePlatform &
  LockPlatform &
  SyncPlatform &
  BackupPlatform;
