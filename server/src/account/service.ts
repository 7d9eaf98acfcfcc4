import type { ChangePasswordRequest, StorageUsage } from '@hayloft/contract/account';
import type { PasswordAttemptLimiter } from '../auth/PasswordAttemptLimiter';
import { verifyPassword } from '../auth/passwords';
import { getUser } from '../auth/repository';
import type { Session } from '../auth/service';
import { setPassword } from '../auth/userService';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { RequestError } from '../errors';
import { getStoredBytes } from './repository';

export async function getStorageUsage(
  { database, contentStore }: ServerContext,
  userId: string,
): Promise<StorageUsage> {
  const user = await getUser(database, userId);
  return {
    usedBytes: await getStoredBytes(database, user.root_folder_id),
    ...(await contentStore.getDiskSpace()),
  };
}

/** Ends the account's other sessions. */
export async function changePassword(
  database: Database,
  limiter: PasswordAttemptLimiter,
  { session, body, ip }: { session: Session; body: ChangePasswordRequest; ip: string },
): Promise<void> {
  const user = await getUser(database, session.userId);
  const isValid = await limiter.runAttempt(user.id, ip, () =>
    verifyPassword(user.password_hash, body.currentPassword),
  );
  if (!isValid) throw new RequestError('wrong_password', 'The current password is wrong');
  await setPassword(database, user.id, body.newPassword, session.id);
}
