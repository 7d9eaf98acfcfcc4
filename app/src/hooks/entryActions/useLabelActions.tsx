import type { GetEntryActions } from './EntryAction';

export function useLabelActions(): GetEntryActions {
  return () => [];
}
