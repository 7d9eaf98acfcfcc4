import type { SessionCore } from './createSessionCore';
import { startOrganizeServices, type OrganizeServices } from './groups/organize';
import { startViewerServices, type ViewerServices } from './groups/viewer';
import { startEnginesServices, type EnginesServices } from './groups/engines';
import { startSharingServices, type SharingServices } from './groups/sharing';
import { startOfflineServices, type OfflineServices } from './groups/offline';
import { startSyncServices, type SyncServices } from './groups/sync';
import { startBackupServices, type BackupServices } from './groups/backup';
import { startLockServices, type LockServices } from './groups/lock';
import { UserTransfers } from './transfers/UserTransfers';

export interface BaseSession extends SessionCore {
  userTransfers: UserTransfers;
}

/** All services of a signed-in account. They stop when `lifetime` is disposed. */
export type Session = BaseSession &
  OrganizeServices &
  ViewerServices &
  EnginesServices &
  SharingServices &
  OfflineServices &
  SyncServices &
  BackupServices &
  LockServices;

export async function createSession(core: SessionCore): Promise<Session> {
  const userTransfers = new UserTransfers(core);
  await userTransfers.start();
  const base = { ...core, userTransfers };
  const session = { ...base, ...(await startOfflineServices(base)) };

  return {
    ...session,
    ...(await startOrganizeServices(session)),
    ...(await startViewerServices(session)),
    ...(await startEnginesServices(session)),
    ...(await startSharingServices(session)),
    ...(await startSyncServices(session)),
    ...(await startBackupServices(session)),
    ...(await startLockServices(session)),
  };
}
