import { createOfflinePrefsStore } from '@/stores/offlinePrefsStore';
import { persistStore } from '@/stores/persistence';
import type { BaseSession } from '../createSession';
import { OfflineFiles } from '../offline/OfflineFiles';
import { OfflineSearch } from '../offline/OfflineSearch';

export interface OfflineServices {
  offlineFiles: OfflineFiles;
  offlineSearch: OfflineSearch;
}

export async function startOfflineServices(session: BaseSession): Promise<OfflineServices> {
  const prefsStore = await persistStore(createOfflinePrefsStore(), session.storage, 'offlinePrefs');
  const offlineFiles = new OfflineFiles(session, prefsStore);
  offlineFiles.start();
  return { offlineFiles, offlineSearch: new OfflineSearch(session) };
}
