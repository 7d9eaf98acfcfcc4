import { DEFAULT_SORT_ORDER, type SortOrder } from '@hayloft/contract/sorting';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FolderPrefs extends SortOrder {
  view: 'list' | 'grid';
}

export const DEFAULT_FOLDER_PREFS: FolderPrefs = { ...DEFAULT_SORT_ORDER, view: 'list' };

/** Keyed by folder id. */
export type FolderPrefsStore = StoreApi<Record<string, FolderPrefs>>;

export function createFolderPrefsStore(): FolderPrefsStore {
  return createStore(() => ({}));
}
