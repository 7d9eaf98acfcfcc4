import type { BaseSession } from '../createSession';
import { PasscodeLock } from '../passcode/PasscodeLock';
import type { OfflineServices } from './offline';

export interface LockServices {
  passcodeLock: PasscodeLock;
}

export async function startLockServices(
  session: BaseSession & OfflineServices,
): Promise<LockServices> {
  const passcodeLock = new PasscodeLock(session.platform, session.account);
  await passcodeLock.start(session.lifetime);
  return { passcodeLock };
}
