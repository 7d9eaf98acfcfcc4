import type { BaseSession } from '../createSession';

export type OrganizeServices = object;

export async function startOrganizeServices(_session: BaseSession): Promise<OrganizeServices> {
  return {};
}
