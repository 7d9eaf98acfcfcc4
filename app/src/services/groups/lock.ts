import type { BaseSession } from '../createSession';
import { ContentPublisher } from '../fileProvider/ContentPublisher';
import { LockStatePublisher } from '../fileProvider/LockStatePublisher';
import { IncomingShares } from '../incomingShares/IncomingShares';
import { PasscodeLock } from '../passcode/PasscodeLock';

export interface LockServices {
  passcodeLock: PasscodeLock;
  lockStatePublisher: LockStatePublisher;
  contentPublisher: ContentPublisher;
  incomingShares: IncomingShares;
}

export async function startLockServices(session: BaseSession): Promise<LockServices> {
  const contentPublisher = new ContentPublisher(session);
  await contentPublisher.start();
  const passcodeLock = new PasscodeLock(session.platform, session.account);
  await passcodeLock.start(session.lifetime);
  const lockStatePublisher = new LockStatePublisher(session, passcodeLock);
  lockStatePublisher.start();
  const incomingShares = new IncomingShares(session);
  return { passcodeLock, lockStatePublisher, contentPublisher, incomingShares };
}
