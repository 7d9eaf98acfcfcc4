import type { BaseSession } from '../createSession';
import type { OfflineServices } from './offline';

export type LockServices = object;

export async function startLockServices(
  _session: BaseSession & OfflineServices,
): Promise<LockServices> {
  return {};
}
