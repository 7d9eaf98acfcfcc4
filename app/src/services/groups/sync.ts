import type { BaseSession } from '../createSession';
import { FolderSync } from '../sync/FolderSync';

export interface SyncServices {
  folderSync: FolderSync;
}

export async function startSyncServices(session: BaseSession): Promise<SyncServices> {
  const folderSync = new FolderSync(session);
  await folderSync.start();
  return { folderSync };
}
