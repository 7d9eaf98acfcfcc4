import type { GetEntryActions } from './EntryAction';

export function useShareActions(): GetEntryActions {
  return () => [];
}
