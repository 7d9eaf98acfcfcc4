import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { AppLifecycle, Clipboard, Haptics, Network } from './device';
import type { DirectoryAccess } from './directories';
import type { DocumentPicker, FileExporter, FileSystem, FileTransport } from './files';
import type { ImageCache } from './imageCache';
import type { AudioPlayback, MediaViews, VideoThumbnails } from './media';
import type { PhotoLibrary } from './photoLibrary';
import type { PushService, SystemNotifications } from './push';
import type { AppSwitcher, Biometrics } from './security';
import type { ShareDialog } from './shareDialog';
import type { KeyValueStorage, SecureStorage, Sqlite } from './storage';
import type { DeepLinks, FileProvider, ShareInbox } from './systemIntegration';
import type { WakeLock } from './wakeLock';
import type { OpenWebSocket } from './webSocket';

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
  /** The file provider can read only below this directory. Never persist a URI below it. */
  sharedDirectory: string;
  directoryAccess: DirectoryAccess;
  photoLibrary: PhotoLibrary;
  wakeLock: WakeLock;

  mediaViews: MediaViews;
  audioPlayback: AudioPlayback;
  videoThumbnails: VideoThumbnails;
  imageCache: ImageCache;

  datePicker: DatePicker;
  shareDialog: ShareDialog;
  openWebSocket: OpenWebSocket;
  systemNotifications: SystemNotifications;
  /** Replaces the default, which receives events from the account's server over a WebSocket. */
  pushService?: PushService;

  /** Returns the hexadecimal SHA-256 digest of `text`. */
  hashText(text: string): Promise<string>;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  deepLinks: DeepLinks;
  fileProvider: FileProvider;
  shareInbox: ShareInbox;
}
