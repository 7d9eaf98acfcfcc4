import { ApiClient } from '@/api/ApiClient';
import { requestToken } from '@/api/auth';
import { hasErrorCode, logError, UserFacingError } from '@/utils/errors';
import { requestRevocation } from '../auth/tokenRevocation';
import type { Session } from '../createSession';

/** Removes a forgotten passcode if the server accepts `password` for the session's account. */
export async function resetPasscode(
  { platform, account, passcodeLock }: Pick<Session, 'platform' | 'account' | 'passcodeLock'>,
  password: string,
): Promise<void> {
  if (password === '') throw new UserFacingError('Enter your password');
  const { serverUrl } = account;
  // The session's own client would treat the 401 for a wrong password as an expired token.
  const api = new ApiClient({ serverUrl, clock: platform.clock });
  const { token } = await requestToken(api, {
    username: account.username,
    password,
    deviceName: platform.deviceName,
  }).catch((error: unknown) => {
    throw hasErrorCode(error, 'invalid_credentials')
      ? new UserFacingError('Wrong password')
      : error;
  });
  await requestRevocation(platform, { serverUrl, token }).catch(logError);
  await passcodeLock.removePasscode();
}
