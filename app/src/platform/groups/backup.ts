import type { PhotoLibrary } from '../photoLibrary';
import type { WakeLock } from '../wakeLock';

export interface BackupPlatform {
  photoLibrary: PhotoLibrary;
  wakeLock: WakeLock;
}
