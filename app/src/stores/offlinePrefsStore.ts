import { createStore, type StoreApi } from 'zustand/vanilla';

interface OfflinePrefs {
  allowsMobileData: boolean;
}

export type OfflinePrefsStore = StoreApi<OfflinePrefs>;

export function createOfflinePrefsStore(): OfflinePrefsStore {
  return createStore<OfflinePrefs>(() => ({ allowsMobileData: false }));
}
