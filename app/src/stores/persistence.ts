import type { StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '@/database/JsonStorage';
import { logError } from '@/utils/errors';

/** Merges the state saved under `key` into `store`, and saves every later change. */
export async function persistStore<State extends object>(
  store: StoreApi<State>,
  storage: JsonStorage,
  key: string,
): Promise<StoreApi<State>> {
  const savedState = await storage.getValue<Partial<State>>(key);
  if (savedState) store.setState(savedState);
  store.subscribe((state) => void storage.setValue(key, state).catch(logError));
  return store;
}
