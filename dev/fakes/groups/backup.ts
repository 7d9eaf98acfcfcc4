import { FakePhotoLibrary } from '../FakePhotoLibrary';
import { FakeWakeLock } from '../FakeWakeLock';
import type { BaseFakes } from './BaseFakes';

export function createBackupFakes({ fileSystem }: BaseFakes) {
  return { photoLibrary: new FakePhotoLibrary(fileSystem), wakeLock: new FakeWakeLock() };
}
