import type { BaseSession } from '../createSession';

export type SharingServices = object;

export async function startSharingServices(_session: BaseSession): Promise<SharingServices> {
  return {};
}
