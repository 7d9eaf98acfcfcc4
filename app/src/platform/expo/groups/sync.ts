import type { SyncPlatform } from '../../groups/sync';
import { directoryAccess } from '../directoryAccess';

export function createSyncAdapters(): SyncPlatform {
  return { directoryAccess };
}
