import type { BaseSession } from '../createSession';

export type OfflineServices = object;

export async function startOfflineServices(_session: BaseSession): Promise<OfflineServices> {
  return {};
}
