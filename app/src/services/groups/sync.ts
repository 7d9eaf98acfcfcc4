import type { BaseSession } from '../createSession';

export type SyncServices = object;

export async function startSyncServices(_session: BaseSession): Promise<SyncServices> {
  return {};
}
