import { createStore, type StoreApi } from 'zustand/vanilla';

export interface UiState {
  lastSubTab: Record<string, string>;
  theme: 'system' | 'light' | 'dark';
}

export function createUiStateStore(): StoreApi<UiState> {
  return createStore<UiState>(() => ({ lastSubTab: {}, theme: 'system' }));
}

export function setLastSubTab(store: StoreApi<UiState>, tab: string, subTab: string): void {
  store.setState(({ lastSubTab }) => ({ lastSubTab: { ...lastSubTab, [tab]: subTab } }));
}
