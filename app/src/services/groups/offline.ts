import type { BaseSession } from '../createSession';
import { OfflineSearch } from '../offline/OfflineSearch';

export interface OfflineServices {
  offlineSearch: OfflineSearch;
}

export async function startOfflineServices(session: BaseSession): Promise<OfflineServices> {
  return { offlineSearch: new OfflineSearch(session) };
}
