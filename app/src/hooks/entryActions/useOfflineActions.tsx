import type { GetEntryActions } from './EntryAction';

export function useOfflineActions(): GetEntryActions {
  return () => [];
}
