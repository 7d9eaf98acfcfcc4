import type { SessionCore } from './createSessionCore';
import { UserTransfers } from './transfers/UserTransfers';

/** All services of a signed-in account. They stop when `lifetime` is disposed. */
export interface Session extends SessionCore {
  userTransfers: UserTransfers;
}

export async function createSession(core: SessionCore): Promise<Session> {
  const userTransfers = new UserTransfers(core);
  await userTransfers.start();

  return { ...core, userTransfers };
}
