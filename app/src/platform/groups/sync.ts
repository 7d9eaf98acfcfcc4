import type { DirectoryAccess } from '../directories';

export interface SyncPlatform {
  directoryAccess: DirectoryAccess;
}
