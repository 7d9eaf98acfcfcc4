import type { BaseSession } from '../createSession';

export type EnginesServices = object;

export async function startEnginesServices(_session: BaseSession): Promise<EnginesServices> {
  return {};
}
