import { PhotoBackup } from '../backup/PhotoBackup';
import type { BaseSession } from '../createSession';

export interface BackupServices {
  photoBackup: PhotoBackup;
}

export async function startBackupServices(session: BaseSession): Promise<BackupServices> {
  const photoBackup = new PhotoBackup(session);
  await photoBackup.start();
  return { photoBackup };
}
