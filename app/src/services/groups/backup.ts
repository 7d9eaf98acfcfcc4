import type { BaseSession } from '../createSession';

export type BackupServices = object;

export async function startBackupServices(_session: BaseSession): Promise<BackupServices> {
  return {};
}
