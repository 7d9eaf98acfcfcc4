import type { BaseSession } from '../createSession';

export type ViewerServices = object;

export async function startViewerServices(_session: BaseSession): Promise<ViewerServices> {
  return {};
}
