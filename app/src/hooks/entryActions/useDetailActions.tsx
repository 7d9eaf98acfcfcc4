import type { GetEntryActions } from './EntryAction';

export function useDetailActions(): GetEntryActions {
  return () => [];
}
